import { defineRoutes } from '../core/route';

export type FeedbackEvents = Record<never, never>;

export const feedbackRoutes = defineRoutes({});
