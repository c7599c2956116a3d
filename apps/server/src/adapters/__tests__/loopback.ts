import formbody from '@fastify/formbody';
import Fastify, { type FastifyInstance } from 'fastify';

type Interruption = { status: number; body?: unknown; headers?: Record<string, string> } | 'silence';

/** Serves routes on a free loopback port. `interrupt` replaces the next answer; 'silence' never answers. */
export async function serveOnLoopback(addRoutes: (app: FastifyInstance) => void) {
  const app = Fastify({ forceCloseConnections: true });
  const interruptions: Interruption[] = [];
  const requests: string[] = [];
  await app.register(formbody);
  app.addHook('onRequest', (request, reply, done) => {
    requests.push(`${request.method} ${request.url.split('?')[0]}`);
    const next = interruptions.shift();
    if (!next) done();
    else if (next !== 'silence')
      reply
        .code(next.status)
        .headers(next.headers ?? {})
        .send(next.body);
  });
  addRoutes(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    requests,
    interrupt: (next: Interruption) => interruptions.push(next),
    stop: () => app.close(),
  };
}
