import { defineRoutes } from '../core/route';

export type PostingEvents = Record<never, never>;

export const postingRoutes = defineRoutes({});
