import { defineRoutes } from '../core/route';

export type NotificationEvents = Record<never, never>;

export const notificationRoutes = defineRoutes({});
