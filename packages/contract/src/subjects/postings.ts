import { z } from 'zod';
import { id, idParams, instant, line } from '../core/fields';
import { pageOf } from '../core/lists';
import { defineRoutes } from '../core/route';
import { job } from './jobs';

export const CAREERS_CHANNEL = 'careers';
export const SHORTEST_PUBLISHED_DESCRIPTION = 50;

export const posting = z.object({
  id,
  job_id: id,
  channel: z.string(),
  state: z.enum(['pending', 'live', 'failed', 'removed']),
  external_id: z.string().nullable(),
  error: z.string().nullable(),
  /** Where applicants from this channel apply. */
  url: z.string(),
  updated_at: instant,
});
export type Posting = z.infer<typeof posting>;

export const channelChoice = z.object({ id: z.string(), name: z.string(), simulated: z.boolean() });
export type ChannelChoice = z.infer<typeof channelChoice>;

export interface PostingEvents {
  'posting.changed': { channel: string; state: Posting['state'] };
}

export const postingRoutes = defineRoutes({
  listChannels: {
    method: 'GET',
    path: '/channels',
    summary: 'List the channels that this workspace can publish to',
    access: 'admin',
    response: pageOf(channelChoice),
  },
  listPostings: {
    method: 'GET',
    path: '/jobs/:id/postings',
    summary: "List a job's postings",
    access: 'member',
    params: idParams,
    response: pageOf(posting),
  },
  publishJob: {
    method: 'POST',
    path: '/jobs/:id/publish',
    summary: 'Open a job and post it to channels; naming a failed channel retries it',
    access: 'admin',
    write: 'online',
    params: idParams,
    body: z.object({ channels: z.array(line(1, 60)).min(1, 'Choose at least one channel.').max(50) }),
    response: pageOf(posting),
  },
  closeJob: {
    method: 'POST',
    path: '/jobs/:id/close',
    summary: 'Close a job, remove its postings and stop applications',
    access: 'admin',
    write: 'online',
    params: idParams,
    response: job,
  },
});
