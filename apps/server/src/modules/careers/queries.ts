import { CAREERS_CHANNEL, id } from '@hiredeck/contract';
import { desc, eq } from 'drizzle-orm';
import { workspaces } from '../../db/schema/accounts';
import { jobs, type JobRow } from '../../db/schema/jobs';
import { findVisible, within, workspaceScope } from '../../db/scope';
import { outsideTransaction, type Reading } from '../../platform/context';
import { notAllowed, notFound } from '../../platform/refusal';
import type { Runtime } from '../../platform/runtime';
import { postingRowsOf } from '../postings/queries';

export async function visitWorkspace(runtime: Runtime, slug: string): Promise<Reading> {
  const [workspace] = await runtime.db.select().from(workspaces).where(eq(workspaces.slug, slug));
  if (!workspace) throw notFound('page');
  return { ...outsideTransaction(runtime), ...workspaceScope(workspace) };
}

export function openJobs(ctx: Reading): Promise<JobRow[]> {
  return ctx.db
    .select()
    .from(jobs)
    .where(within(ctx, jobs, eq(jobs.status, 'open')))
    .orderBy(desc(jobs.opened_at), desc(jobs.id));
}

/** A job that has been public at some time. A draft looks like no job at all. */
export async function findPublicJob(ctx: Reading, jobId: string): Promise<JobRow> {
  if (!id.safeParse(jobId).success) throw notFound('page');
  const job = await findVisible(ctx, jobs, jobId, 'page');
  if (!job.opened_at && job.status !== 'open') throw notFound('page');
  return job;
}

/** Holds the job until commit, so that it can't close halfway through an application. */
export async function holdOpenJob(ctx: Reading, jobId: string): Promise<JobRow> {
  const job = await findVisible(ctx, jobs, jobId, 'page', { lock: true });
  if (job.status !== 'open') throw notAllowed('job_closed', 'This job is no longer taking applications.');
  return job;
}

/** Anyone can edit a link, so only a channel that the job was posted to counts as a source. */
export async function sourceOf(ctx: Reading, job: JobRow, claimed: unknown): Promise<string> {
  if (!claimed) return CAREERS_CHANNEL;
  const posted = await postingRowsOf(ctx, job.id);
  return posted.find(({ channel }) => channel === claimed)?.channel ?? CAREERS_CHANNEL;
}
