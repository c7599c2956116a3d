import { serveOnLoopback } from '../../__tests__/loopback';
import { CLIENT, createLoopbackOAuth } from './loopbackOAuth';

export const googleError = (reason: string) => ({ error: { errors: [{ reason }] } });

/** Google's OAuth and Calendar v3 endpoints, for one account. */
export async function startLoopbackGoogle() {
  const oauth = createLoopbackOAuth({
    rotates: false,
    isOffline: (query) => query.access_type === 'offline' && query.prompt === 'consent',
  });
  const stored = new Map();
  const events = () => [...stored.values()].filter((event) => event.status !== 'cancelled');

  const server = await serveOnLoopback((app) => {
    app.get('/auth', oauth.authorise);
    app.post('/token', oauth.token);
    app.post('/revoke', ({ body }, reply) => {
      if (!oauth.knows(body.token)) return reply.code(400).send({ error: 'invalid_token' });
      oauth.revokeAll();
      return reply.send({});
    });
    app.post('/v3/freeBusy', oauth.signedIn, async ({ body }) => {
      const busy = events()
        .map((event) => ({ start: event.start.dateTime, end: event.end.dateTime }))
        .filter(({ start, end }) => start < body.timeMax && end > body.timeMin);
      return { calendars: { [body.items[0].id]: { busy } } };
    });
    app.post('/v3/calendars/primary/events', oauth.signedIn, ({ body }, reply) => {
      if (!/^[a-v0-9]{5,1024}$/.test(body.id)) return reply.code(400).send(googleError('invalid'));
      if (stored.has(body.id)) return reply.code(409).send(googleError('duplicate'));
      stored.set(body.id, { ...body, status: 'confirmed' });
      return reply.send(stored.get(body.id));
    });
    app.patch('/v3/calendars/primary/events/:id', oauth.signedIn, ({ params, body }, reply) => {
      const event = stored.get(params.id);
      return event ? reply.send(Object.assign(event, body)) : reply.code(404).send(googleError('notFound'));
    });
    app.delete('/v3/calendars/primary/events/:id', oauth.signedIn, ({ params }, reply) => {
      const event = stored.get(params.id);
      if (!event) return reply.code(404).send(googleError('notFound'));
      if (event.status === 'cancelled') return reply.code(410).send(googleError('deleted'));
      event.status = 'cancelled';
      return reply.code(204).send();
    });
  });

  const env = {
    GOOGLE_CALENDAR_CLIENT_ID: CLIENT.id,
    GOOGLE_CALENDAR_CLIENT_SECRET: CLIENT.secret,
    GOOGLE_CALENDAR_AUTH_URL: `${server.url}/auth`,
    GOOGLE_CALENDAR_OAUTH_URL: server.url,
    GOOGLE_CALENDAR_API_URL: `${server.url}/v3`,
  };
  return { ...server, env, oauth, events };
}
