import { z } from 'zod';
import { id } from '../core/fields';
import { defineRoutes } from '../core/route';

export const dashboard = z.object({
  open_jobs: z.int(),
  candidates: z.int(),
  stages: z.array(z.object({ stage_id: id, name: z.string(), count: z.int() })),
  /** The last 30 days in the viewer's zone, oldest first. */
  applications: z.array(z.object({ date: z.string(), count: z.int() })),
});
export type Dashboard = z.infer<typeof dashboard>;

export const dashboardRoutes = defineRoutes({
  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    summary: 'Count open jobs, candidates by stage and recent applications, for one job or all',
    access: 'member',
    query: z.object({ job: id.optional() }),
    response: dashboard,
  },
});
