import { defineRoutes } from '../core/route';

export type MessageEvents = Record<never, never>;

export const messageRoutes = defineRoutes({});
