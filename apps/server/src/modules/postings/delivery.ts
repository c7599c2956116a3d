import { eq } from 'drizzle-orm';
import { ChannelFailure, type Channel, type Publication } from '../../adapters/channels/channel';
import { jobs } from '../../db/schema/jobs';
import { postings, type PostingRow } from '../../db/schema/postings';
import { findVisible, within } from '../../db/scope';
import type { BackgroundJob } from '../../platform/background';
import { asServer, outsideTransaction, writeAsServer, type Reading } from '../../platform/context';
import { advertOf } from './advert';
import { outsideChannels } from './queries';
import { recordPostingChanges } from './recordChanges';

/** The posting as it was when queued: its row may be published again before this runs. */
type Delivery = Pick<PostingRow, 'workspace_id' | 'job_id' | 'channel' | 'publication_key' | 'external_id'>;
type Outcome = Pick<PostingRow, 'state' | 'external_id' | 'error'>;

export function deliveryOf(posting: PostingRow): Delivery {
  const { workspace_id, job_id, channel, publication_key, external_id } = posting;
  return { workspace_id, job_id, channel, publication_key, external_id };
}

function channelFor(ctx: Reading, delivery: Delivery): Channel | undefined {
  return outsideChannels(ctx).find(({ id }) => id === delivery.channel);
}

async function publicationFor(ctx: Reading, delivery: Delivery): Promise<Publication> {
  const job = await findVisible(ctx, jobs, delivery.job_id, 'job');
  return { key: delivery.publication_key, job: advertOf(ctx, job, delivery.channel) };
}

async function attemptPost(ctx: Reading, delivery: Delivery): Promise<Outcome> {
  const channel = channelFor(ctx, delivery);
  if (!channel) return { state: 'failed', external_id: null, error: 'This channel is no longer set up.' };
  try {
    const { externalId } = await channel.post(await publicationFor(ctx, delivery));
    return { state: 'live', external_id: externalId, error: null };
  } catch (error) {
    if (!(error instanceof ChannelFailure)) throw error;
    return { state: 'failed', external_id: null, error: error.message };
  }
}

async function post(ctx: Reading, delivery: Delivery): Promise<void> {
  const stillPending = within(
    ctx,
    postings,
    eq(postings.job_id, delivery.job_id),
    eq(postings.publication_key, delivery.publication_key),
    eq(postings.state, 'pending'),
  );
  if ((await ctx.db.$count(postings, stillPending)) === 0) return;
  const outcome = await attemptPost(ctx, delivery);
  const state = await writeAsServer(ctx.runtime, ctx.workspace.id, 'system', async (tx) => {
    const changed = await tx.db
      .update(postings)
      .set({ ...outcome, updated_at: tx.now })
      .where(stillPending)
      .returning();
    await recordPostingChanges(tx, changed);
    const current = await tx.db
      .select()
      .from(postings)
      .where(within(tx, postings, eq(postings.publication_key, delivery.publication_key)));
    return current[0]?.state ?? 'removed';
  });
  // The job was closed while the channel was answering.
  if (state === 'removed' && outcome.state === 'live')
    await withdraw(ctx, { ...delivery, external_id: outcome.external_id });
}

async function withdraw(ctx: Reading, delivery: Delivery): Promise<void> {
  await channelFor(ctx, delivery)?.remove(await publicationFor(ctx, delivery), delivery.external_id);
}

function deliveryJob(
  name: string,
  deliver: (ctx: Reading, delivery: Delivery) => Promise<void>,
): BackgroundJob<Delivery> {
  return {
    name,
    batchSize: 10,
    async run(runtime, deliveries) {
      // Side by side, so that a slow channel doesn't delay the others.
      const results = await Promise.allSettled(
        deliveries.map(async (delivery) => {
          const ctx = await asServer(outsideTransaction(runtime), delivery.workspace_id);
          if (ctx) await deliver(ctx, delivery);
        }),
      );
      for (const result of results) if (result.status === 'rejected') throw result.reason;
    },
  };
}

export const postToChannel = deliveryJob('post-to-channel', post);
export const withdrawFromChannel = deliveryJob('withdraw-from-channel', withdraw);
