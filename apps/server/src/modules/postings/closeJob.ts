import { CAREERS_CHANNEL } from '@hiredeck/contract';
import { eq, ne } from 'drizzle-orm';
import { jobs } from '../../db/schema/jobs';
import { postings } from '../../db/schema/postings';
import { findVisible, within } from '../../db/scope';
import { enqueue } from '../../platform/background';
import type { Writing } from '../../platform/context';
import { setJobStatus } from '../jobs/setJobStatus';
import { deliveryOf, withdrawFromChannel } from './delivery';
import { recordPostingChanges } from './recordChanges';

export async function closeJob(ctx: Writing, jobId: string): Promise<void> {
  const job = await findVisible(ctx, jobs, jobId, 'job', { lock: true });
  if (job.status === 'closed') return;
  await setJobStatus(ctx, job, 'closed');

  // Failed postings too: one that timed out may have gone through.
  const removed = await ctx.db
    .update(postings)
    .set({ state: 'removed', error: null, updated_at: ctx.now })
    .where(within(ctx, postings, eq(postings.job_id, jobId), ne(postings.state, 'removed')))
    .returning();
  await recordPostingChanges(ctx, removed);
  const outside = removed.filter(({ channel }) => channel !== CAREERS_CHANNEL);
  await enqueue(ctx, withdrawFromChannel, outside.map(deliveryOf));
}
