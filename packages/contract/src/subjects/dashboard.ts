import { defineRoutes } from '../core/route';

export const dashboardRoutes = defineRoutes({});
