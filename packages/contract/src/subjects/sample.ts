import { defineRoutes } from '../core/route';

export const sampleRoutes = defineRoutes({});
