import { defineRoutes } from '../core/route';

export type AutomationEvents = Record<never, never>;

export const automationRoutes = defineRoutes({});
