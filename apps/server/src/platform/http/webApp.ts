import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_APP_FOLDER } from '../paths';

/** Serves the web build under /app/. Any other path there is one of the app's own routes. */
export async function registerWebApp(app: FastifyInstance): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  await app.register(
    async (web) => {
      await web.register(fastifyStatic, {
        root: WEB_APP_FOLDER,
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, path) {
          const namedByContent = /[.-][0-9a-f]{32}[.@]/.test(path);
          response.setHeader(
            'cache-control',
            namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
          response.setHeader('x-frame-options', 'DENY');
        },
      });
      web.setNotFoundHandler((request, reply) => {
        const isPage = request.method === 'GET' && !/^\/app\/(_expo|assets)\//.test(request.url);
        return isPage ? reply.sendFile('index.html') : reply.code(404).send();
      });
    },
    { prefix: '/app' },
  );
}
