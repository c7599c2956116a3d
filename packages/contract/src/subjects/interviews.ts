import { defineRoutes } from '../core/route';

export type InterviewEvents = Record<never, never>;

export const interviewRoutes = defineRoutes({});
