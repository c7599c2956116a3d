import type { Dashboard, dashboardRoutes } from '@hiredeck/contract';
import { count, eq, gte, sql } from 'drizzle-orm';
import { candidates, stageCounts } from '../../db/schema/candidates';
import { jobs } from '../../db/schema/jobs';
import { findVisible, within } from '../../db/scope';
import { addCalendarDays, localDateOf, startOfLocalDay } from '../../platform/calendarTime';
import type { Reading } from '../../platform/context';
import type { ServerModule } from '../../platform/module';
import { pipeline } from '../stages/queries';

const DAYS_CHARTED = 30;

async function applicationsByDay(ctx: Reading, job?: string): Promise<Dashboard['applications']> {
  const today = localDateOf(new Date(ctx.now), ctx.timeZone);
  const dates = Array.from({ length: DAYS_CHARTED }, (_, index) =>
    addCalendarDays(today, index + 1 - DAYS_CHARTED),
  );
  const midnights = dates.map((date) => startOfLocalDay(date, ctx.timeZone).toISOString());
  const days = await ctx.db
    .select({
      day: sql<number>`width_bucket(${candidates.applied_at}, ${sql.param(midnights)}::timestamptz[])`,
      count: count(),
    })
    .from(candidates)
    .where(
      within(
        ctx,
        candidates,
        gte(candidates.applied_at, midnights[0] ?? ctx.now),
        job ? eq(candidates.job_id, job) : undefined,
      ),
    )
    .groupBy(sql`1`);
  return dates.map((date, index) => ({ date, count: days.find(({ day }) => day === index + 1)?.count ?? 0 }));
}

async function candidatesByStage(ctx: Reading, job?: string): Promise<Dashboard['stages']> {
  const totals = await ctx.db
    .select({ stage_id: stageCounts.stage_id, count: sql<number>`sum(${stageCounts.count})::int` })
    .from(stageCounts)
    .where(within(ctx, stageCounts, job ? eq(stageCounts.job_id, job) : undefined))
    .groupBy(stageCounts.stage_id);
  return (await pipeline(ctx)).map(({ id, name }) => ({
    stage_id: id,
    name,
    count: totals.find(({ stage_id }) => stage_id === id)?.count ?? 0,
  }));
}

export const dashboardModule: ServerModule<typeof dashboardRoutes> = {
  handlers: {
    async getDashboard(ctx, { query: { job } }) {
      if (job) await findVisible(ctx, jobs, job, 'job');
      const stages = await candidatesByStage(ctx, job);
      return {
        open_jobs: await ctx.db.$count(jobs, within(ctx, jobs, eq(jobs.status, 'open'))),
        candidates: stages.reduce((total, stage) => total + stage.count, 0),
        stages,
        applications: await applicationsByDay(ctx, job),
      };
    },
  },
};
