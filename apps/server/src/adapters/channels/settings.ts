import { z } from 'zod';
import { baseAddress, parseEnvironment, webAddress, type Environment } from '../environment';
import { BUILT_IN_CHANNEL_IDS } from './channel';
import { STAND_IN_CHANNELS } from './standIns';

const RESERVED_IDS = [...BUILT_IN_CHANNEL_IDS, ...STAND_IN_CHANNELS.map(({ id }) => id)];
const SECRET_FORM = 'must be whsec_ followed by 24 or more random bytes in base64';

const common = z.strictObject({
  workspace: z.string("must be the workspace's slug").min(1),
  id: z
    .string('must be given')
    .regex(/^[a-z0-9-]{1,40}$/, 'must be up to 40 lower-case letters, digits and hyphens')
    .refine((id) => !RESERVED_IDS.includes(id), 'belongs to a built-in channel'),
  name: z.string('must be given').min(1).max(60),
  allow_internal: z.boolean().default(false),
});

const webhook = common.extend({
  type: z.literal('webhook'),
  url: webAddress,
  secret: z
    .string(SECRET_FORM)
    .regex(/^whsec_([A-Za-z0-9+/]{4}){8,}([A-Za-z0-9+/]{3}=|[A-Za-z0-9+/]{2}==)?$/, SECRET_FORM),
});

const mastodon = common.extend({
  type: z.literal('mastodon'),
  url: baseAddress,
  token: z.string("must be the account's access token").min(1),
});

const channel = z
  .discriminatedUnion('type', [webhook, mastodon], 'must be "webhook" or "mastodon"')
  .refine(({ url, allow_internal }) => allow_internal || url.startsWith('https:'), {
    path: ['url'],
    error: 'must be https, unless allow_internal is true',
  });

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the text, which holds secrets.
    context.addIssue('must be a JSON list of channels');
    return z.NEVER;
  }
}

const channels = z
  .array(channel)
  .refine(
    (list) => new Set(list.map(({ workspace, id }) => `${workspace}/${id}`)).size === list.length,
    'gives one workspace two channels with the same id',
  );

const variables = z.object({ JOB_CHANNELS: z.string().transform(parseJson).pipe(channels).optional() });

export type WebhookSettings = z.infer<typeof webhook>;
export type MastodonSettings = z.infer<typeof mastodon>;
export type ChannelSettings = z.infer<typeof channels>;

export function readChannelSettings(env: Environment): ChannelSettings | null {
  return parseEnvironment(variables, env).JOB_CHANNELS ?? null;
}
