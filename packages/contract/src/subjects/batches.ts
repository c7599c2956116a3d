import { defineRoutes } from '../core/route';

export type BatchEvents = Record<never, never>;

export const batchRoutes = defineRoutes({});
