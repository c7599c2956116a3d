import { defineRoutes } from '../core/route';

export const fitRoutes = defineRoutes({});
