import { defineRoutes } from '../core/route';

export const activityRoutes = defineRoutes({});
