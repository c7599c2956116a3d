import { eq } from 'drizzle-orm';
import { jobs, type JobRow } from '../../db/schema/jobs';
import type { Writing } from '../../platform/context';
import { raise } from '../../platform/events';

export async function setJobStatus(ctx: Writing, job: JobRow, status: 'open' | 'closed'): Promise<void> {
  if (job.status === status) return;
  const opened_at = job.opened_at ?? (status === 'open' ? ctx.now : null);
  await ctx.db.update(jobs).set({ status, opened_at }).where(eq(jobs.id, job.id));
  await raise(ctx, status === 'open' ? 'job.opened' : 'job.closed', job, {});
}
