import { randomUUID } from 'node:crypto';
import { serveOnLoopback } from '../../__tests__/loopback';
import { CLIENT, createLoopbackOAuth } from './loopbackOAuth';

const PAGE_SIZE = 2;
const NOT_FOUND = { error: { code: 'ErrorItemNotFound' } };

const graphTime = ({ dateTime }) => ({ dateTime: `${dateTime.slice(0, 19)}.0000000`, timeZone: 'UTC' });

/** Microsoft's OAuth and Graph endpoints, for one account. It pages early and doesn't merge repeated creates. */
export async function startLoopbackMicrosoft() {
  const oauth = createLoopbackOAuth({
    rotates: true,
    isOffline: (query) => query.scope.includes('offline_access'),
  });
  const stored = new Map();
  const events = () => [...stored.values()];
  const addEvent = (event) => {
    const id = `AAMk/${randomUUID()}=`;
    return stored.set(id, { id, showAs: 'busy', isCancelled: false, isAllDay: false, ...event }).get(id);
  };

  const server = await serveOnLoopback((app) => {
    app.get('/common/oauth2/v2.0/authorize', oauth.authorise);
    app.post('/common/oauth2/v2.0/token', oauth.token);
    app.get('/v1.0/me/calendarView', oauth.signedIn, async ({ query }) => {
      const skip = Number(query.$skip ?? 0);
      const matching = events()
        .map((event) => ({ ...event, start: graphTime(event.start), end: graphTime(event.end) }))
        .filter(({ start }) => new Date(`${start.dateTime}Z`) < new Date(query.endDateTime))
        .filter(({ end }) => new Date(`${end.dateTime}Z`) > new Date(query.startDateTime));
      const next = `${server.url}/v1.0/me/calendarView?${new URLSearchParams({ ...query, $skip: skip + PAGE_SIZE })}`;
      return {
        value: matching.slice(skip, skip + PAGE_SIZE),
        '@odata.nextLink': matching.length > skip + PAGE_SIZE ? next : undefined,
      };
    });
    app.post('/v1.0/me/events', oauth.signedIn, ({ body }, reply) => reply.code(201).send(addEvent(body)));
    app.patch('/v1.0/me/events/:id', oauth.signedIn, ({ params, body }, reply) => {
      const event = stored.get(params.id);
      return event ? reply.send(Object.assign(event, body)) : reply.code(404).send(NOT_FOUND);
    });
    app.delete('/v1.0/me/events/:id', oauth.signedIn, ({ params }, reply) =>
      stored.delete(params.id) ? reply.code(204).send() : reply.code(404).send(NOT_FOUND),
    );
  });

  const env = {
    MICROSOFT_CLIENT_ID: CLIENT.id,
    MICROSOFT_CLIENT_SECRET: CLIENT.secret,
    MICROSOFT_LOGIN_URL: server.url,
    MICROSOFT_GRAPH_URL: `${server.url}/v1.0`,
  };
  return { ...server, env, oauth, events, addEvent };
}
