import { defineRoutes } from '../core/route';

export const calendarRoutes = defineRoutes({});
