import { defineRoutes } from '../core/route';

export type TemplateEvents = Record<never, never>;

export const templateRoutes = defineRoutes({});
