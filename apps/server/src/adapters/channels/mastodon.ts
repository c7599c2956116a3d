import { z } from 'zod';
import { isGone, OUTSIDE_TIMEOUT_MS, type Reply } from '../reply';
import { ChannelFailure, type Channel } from './channel';
import { requireSuccess, send } from './requests';
import type { MastodonSettings } from './settings';
import { buildStatusText } from './statusText';

const USUAL_MAX_CHARACTERS = 500;

const account = z.object({ id: z.string() });
const status = z.object({ id: z.string(), url: z.string().nullable(), content: z.string() });
const instance = z.object({
  configuration: z.object({ statuses: z.object({ max_characters: z.number() }) }),
});
type Status = z.infer<typeof status>;

export function createMastodonChannel(settings: MastodonSettings, timeoutMs = OUTSIDE_TIMEOUT_MS): Channel {
  const destination = { name: settings.name, allowInternal: settings.allow_internal, timeoutMs };
  const headers = { authorization: `Bearer ${settings.token}` };
  const call = (method: string, path: string): Promise<Reply> =>
    send(destination, settings.url + path, { method, headers });

  function bodyOf<Body>(reply: Reply, schema: z.ZodType<Body>): Body {
    requireSuccess(destination, reply);
    const result = schema.safeParse(reply.body);
    if (!result.success)
      throw new ChannelFailure(`${settings.name} didn't answer as a Mastodon server does.`, false);
    return result.data;
  }

  // Mastodon forgets an Idempotency-Key within an hour, and a recruiter may retry the next day.
  async function recentStatusLinkingTo(url: string): Promise<Status | undefined> {
    const { id } = bodyOf(await call('GET', '/api/v1/accounts/verify_credentials'), account);
    const path = `/api/v1/accounts/${encodeURIComponent(id)}/statuses?limit=40&exclude_reblogs=true&exclude_replies=true`;
    const link = `href="${url.replaceAll('&', '&amp;')}"`;
    return bodyOf(await call('GET', path), z.array(status)).find(({ content }) => content.includes(link));
  }

  async function maxCharacters(): Promise<number> {
    const { data } = instance.safeParse((await call('GET', '/api/v2/instance')).body);
    return data?.configuration.statuses.max_characters ?? USUAL_MAX_CHARACTERS;
  }

  async function publish(key: string, text: string): Promise<Status> {
    const reply = await send(destination, `${settings.url}/api/v1/statuses`, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json', 'idempotency-key': key },
      body: JSON.stringify({ status: text, visibility: 'public' }),
    });
    if (reply.status === 422)
      throw new ChannelFailure(`${settings.name} didn't accept the post's text.`, false);
    return bodyOf(reply, status);
  }

  return {
    id: settings.id,
    name: settings.name,
    kind: 'social',
    simulated: false,
    async post({ key, job }) {
      const earlier = await recentStatusLinkingTo(job.url);
      const { id, url } = earlier ?? (await publish(key, buildStatusText(job, await maxCharacters())));
      return { externalId: id, url };
    },
    async remove({ job }, externalId) {
      const id = externalId ?? (await recentStatusLinkingTo(job.url))?.id;
      if (!id) return;
      const reply = await call('DELETE', `/api/v1/statuses/${encodeURIComponent(id)}`);
      if (!isGone(reply)) requireSuccess(destination, reply);
    },
  };
}
