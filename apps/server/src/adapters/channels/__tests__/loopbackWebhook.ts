import { createHmac } from 'node:crypto';
import { serveOnLoopback } from '../../__tests__/loopback';

const KEY = Buffer.alloc(32, 'loopback');

/** An endpoint that checks Standard Webhooks signatures without the library that makes them. */
export async function startLoopbackWebhook(workspace = 'acme') {
  const deliveries = [];
  const server = await serveOnLoopback((app) => {
    app.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) =>
      done(null, body),
    );
    app.post('/jobs', ({ headers, body }, reply) => {
      const { 'webhook-id': id, 'webhook-timestamp': timestamp } = headers;
      const signature = createHmac('sha256', KEY).update(`${id}.${timestamp}.${body}`).digest('base64');
      const isFresh = Math.abs(Date.now() / 1000 - Number(timestamp)) < 300;
      if (!isFresh || headers['webhook-signature'] !== `v1,${signature}`) return reply.code(401).send();
      deliveries.push({ id, ...JSON.parse(body) });
      return reply.code(204).send();
    });
  });
  const entry = {
    workspace,
    type: 'webhook',
    id: 'website',
    name: 'Our website',
    url: `${server.url}/jobs`,
    secret: `whsec_${KEY.toString('base64')}`,
    allow_internal: true,
  };
  return { ...server, entry, deliveries };
}
