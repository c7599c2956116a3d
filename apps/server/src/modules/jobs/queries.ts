import type { Job, JobSummary } from '@hiredeck/contract';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { stageCounts } from '../../db/schema/candidates';
import { jobs } from '../../db/schema/jobs';
import { findVisible, within } from '../../db/scope';
import type { Reading } from '../../platform/context';

export function visibleJobs(ctx: Reading): Promise<JobSummary[]> {
  const { id, workspace_id, title, department, location, employment_type, status, manager_ids, created_at } =
    getTableColumns(jobs);
  const applicant_count = sql<number>`coalesce(sum(${stageCounts.count}), 0)::int`;
  return ctx.db
    .select({
      id,
      workspace_id,
      title,
      department,
      location,
      employment_type,
      status,
      manager_ids,
      created_at,
      applicant_count,
    })
    .from(jobs)
    .leftJoin(stageCounts, eq(stageCounts.job_id, jobs.id))
    .where(within(ctx, jobs))
    .groupBy(jobs.id)
    .orderBy(desc(jobs.created_at), desc(jobs.id));
}

export async function readJob(ctx: Reading, id: string): Promise<Job> {
  const job = await findVisible(ctx, jobs, id, 'job');
  const counts = await ctx.db
    .select()
    .from(stageCounts)
    .where(within(ctx, stageCounts, eq(stageCounts.job_id, id)));
  return {
    ...job,
    stage_counts: Object.fromEntries(counts.map(({ stage_id, count }) => [stage_id, count])),
    applicant_count: counts.reduce((total, { count }) => total + count, 0),
  };
}
