import { serveOnLoopback } from '../../__tests__/loopback';

const TOKEN = 'mastodon-token';
const LINK = /https?:\/\/\S+/g;

/** One Mastodon account, on a server that has already forgotten every Idempotency-Key. */
export async function startLoopbackMastodon(workspace = 'acme', maxCharacters = 500) {
  const statuses = new Map();
  let lastId = 0;
  const server = await serveOnLoopback((app) => {
    app.addHook('onRequest', async ({ headers }, reply) => {
      if (headers.authorization !== `Bearer ${TOKEN}`)
        return reply.code(401).send({ error: 'Invalid token' });
    });
    app.get('/api/v2/instance', async () => ({
      configuration: { statuses: { max_characters: maxCharacters } },
    }));
    app.get('/api/v1/accounts/verify_credentials', async () => ({ id: '7' }));
    app.get('/api/v1/accounts/7/statuses', async () => [...statuses.values()].reverse());
    app.post('/api/v1/statuses', ({ body: { status: text }, headers }, reply) => {
      if ([...text.replace(LINK, 'x'.repeat(23))].length > maxCharacters)
        return reply.code(422).send({ error: 'Too long' });
      const id = String(++lastId);
      const content = text.replaceAll('&', '&amp;').replace(LINK, '<a href="$&">link</a>');
      statuses.set(id, {
        id,
        url: `${server.url}/@jobs/${id}`,
        content,
        text,
        key: headers['idempotency-key'],
      });
      return reply.send(statuses.get(id));
    });
    app.delete('/api/v1/statuses/:id', ({ params }, reply) =>
      reply.code(statuses.delete(params.id) ? 200 : 404).send({}),
    );
  });
  const entry = {
    workspace,
    type: 'mastodon',
    id: 'mastodon',
    name: 'Mastodon',
    url: server.url,
    token: TOKEN,
    allow_internal: true,
  };
  return { ...server, entry, statuses: () => [...statuses.values()] };
}
