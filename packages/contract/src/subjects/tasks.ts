import { defineRoutes } from '../core/route';

export type TaskEvents = Record<never, never>;

export const taskRoutes = defineRoutes({});
