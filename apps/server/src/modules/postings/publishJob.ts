import { CAREERS_CHANNEL, SHORTEST_PUBLISHED_DESCRIPTION } from '@hiredeck/contract';
import { newId } from '../../db/columns';
import { only } from '../../db/database';
import { jobs, type JobRow } from '../../db/schema/jobs';
import { postings, type PostingRow } from '../../db/schema/postings';
import { findVisible } from '../../db/scope';
import { enqueue } from '../../platform/background';
import type { Writing } from '../../platform/context';
import { invalid, notAllowed } from '../../platform/refusal';
import { setJobStatus } from '../jobs/setJobStatus';
import { deliveryOf, postToChannel } from './delivery';
import { channelChoices, postingRowsOf } from './queries';
import { recordPostingChanges } from './recordChanges';

function checkPublishable(ctx: Writing, job: JobRow, channels: string[]): void {
  if (job.status === 'closed')
    throw notAllowed('job_closed', "This job is closed, so it can't be published.");
  if (job.description.trim().length < SHORTEST_PUBLISHED_DESCRIPTION) {
    const message = `Write a description of at least ${SHORTEST_PUBLISHED_DESCRIPTION} characters before publishing.`;
    throw notAllowed('description_too_short', message, { fields: { description: message } });
  }
  const known = new Set(channelChoices(ctx).map(({ id }) => id));
  const unknown = channels.find((channel) => !known.has(channel));
  if (unknown) throw invalid('channels', `This workspace has no channel "${unknown}".`);
}

async function startPosting(
  ctx: Writing,
  jobId: string,
  channel: string,
  earlier: PostingRow | undefined,
): Promise<PostingRow> {
  const fresh = {
    state: channel === CAREERS_CHANNEL ? ('live' as const) : ('pending' as const),
    publication_key: earlier?.state === 'failed' ? earlier.publication_key : newId(),
    external_id: null,
    error: null,
    updated_at: ctx.now,
  };
  return only(
    await ctx.db
      .insert(postings)
      .values({ ...fresh, workspace_id: ctx.workspace.id, job_id: jobId, channel })
      .onConflictDoUpdate({ target: [postings.job_id, postings.channel], set: fresh })
      .returning(),
  );
}

/** Opens the job and posts it. A channel that is live or pending is left alone; a failed one is retried. */
export async function publishJob(ctx: Writing, jobId: string, channels: string[]): Promise<void> {
  const job = await findVisible(ctx, jobs, jobId, 'job', { lock: true });
  checkPublishable(ctx, job, channels);
  if (job.status === 'draft') await setJobStatus(ctx, job, 'open');

  const existing = await postingRowsOf(ctx, jobId);
  const started: PostingRow[] = [];
  for (const channel of new Set(channels)) {
    const earlier = existing.find((posting) => posting.channel === channel);
    if (earlier?.state === 'live' || earlier?.state === 'pending') continue;
    started.push(await startPosting(ctx, jobId, channel, earlier));
  }
  await recordPostingChanges(ctx, started);
  await enqueue(ctx, postToChannel, started.filter(({ state }) => state === 'pending').map(deliveryOf));
}
