import { defineRoutes } from '../core/route';

export type ViewEvents = Record<never, never>;

export const viewRoutes = defineRoutes({});
