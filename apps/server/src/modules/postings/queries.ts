import { CAREERS_CHANNEL, type ChannelChoice, type Posting } from '@hiredeck/contract';
import { eq } from 'drizzle-orm';
import type { Channel } from '../../adapters/channels/channel';
import { STAND_IN_CHANNELS } from '../../adapters/channels/standIns';
import { postings, type PostingRow } from '../../db/schema/postings';
import { within } from '../../db/scope';
import type { Reading } from '../../platform/context';
import { jobUrl } from './advert';

export function outsideChannels({ runtime, workspace }: Reading): Channel[] {
  const standIns = runtime.config.mode === 'local' ? STAND_IN_CHANNELS : [];
  return [...runtime.adapters.channels.channelsOf(workspace.slug), ...standIns];
}

export function channelChoices(ctx: Reading): ChannelChoice[] {
  return [
    { id: CAREERS_CHANNEL, name: 'Careers page', simulated: false },
    ...outsideChannels(ctx).map(({ id, name, simulated }) => ({ id, name, simulated })),
  ];
}

export function postingRowsOf(ctx: Reading, jobId: string): Promise<PostingRow[]> {
  return ctx.db
    .select()
    .from(postings)
    .where(within(ctx, postings, eq(postings.job_id, jobId)))
    .orderBy(postings.id);
}

export async function readPostings(ctx: Reading, jobId: string): Promise<Posting[]> {
  const rows = await postingRowsOf(ctx, jobId);
  return rows.map(({ id, job_id, channel, state, external_id, error, updated_at }) => ({
    id,
    job_id,
    channel,
    state,
    external_id,
    error,
    updated_at,
    url: jobUrl(ctx, job_id, channel),
  }));
}
