import { createHash } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { OUTSIDE_TIMEOUT_MS, type Reply } from '../reply';
import type { Channel, Publication } from './channel';
import { requireSuccess, send } from './requests';
import type { WebhookSettings } from './settings';

type EventType = 'job.published' | 'job.removed';

function messageId(type: EventType, key: string): string {
  return `msg_${createHash('sha256').update(`${type} ${key}`).digest('hex').slice(0, 32)}`;
}

function payload(type: EventType, { key, job }: Publication, sentAt: Date): string {
  const { id, title, description, company, department, location, country, url } = job;
  const facts = { id, title, description, company, department, location, country, url };
  const advert = { ...facts, employment_type: job.employmentType, published_at: job.publishedAt };
  return JSON.stringify({ type, timestamp: sentAt, data: { posting_id: key, job: advert } });
}

/** Tells the operator's own endpoint about jobs, signed as Standard Webhooks specifies. */
export function createWebhookChannel(settings: WebhookSettings, timeoutMs = OUTSIDE_TIMEOUT_MS): Channel {
  const destination = { name: settings.name, allowInternal: settings.allow_internal, timeoutMs };
  const signer = new Webhook(settings.secret);
  // A 410 asks for no more deliveries. It holds until the server restarts with new settings.
  let goneReply: Reply | undefined;

  async function deliver(type: EventType, publication: Publication): Promise<Reply> {
    if (goneReply) return goneReply;
    const id = messageId(type, publication.key);
    const sentAt = new Date();
    const body = payload(type, publication, sentAt);
    const headers = {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': signer.sign(id, sentAt, body),
    };
    const reply = await send(destination, settings.url, { method: 'POST', headers, body });
    if (reply.status === 410) goneReply = reply;
    return reply;
  }

  return {
    id: settings.id,
    name: settings.name,
    kind: 'webhook',
    simulated: false,
    async post(publication) {
      requireSuccess(destination, await deliver('job.published', publication));
      return { externalId: messageId('job.published', publication.key), url: null };
    },
    async remove(publication) {
      const reply = await deliver('job.removed', publication);
      if (reply.status !== 410) requireSuccess(destination, reply);
    },
  };
}
