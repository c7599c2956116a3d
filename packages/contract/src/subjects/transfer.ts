import { defineRoutes } from '../core/route';

export const transferRoutes = defineRoutes({});
