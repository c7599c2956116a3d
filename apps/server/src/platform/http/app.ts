import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { LIMITS } from '@hiredeck/contract';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { MINUTE } from '../clock';
import type { ServerModule } from '../module';
import { notFound } from '../refusal';
import type { Runtime } from '../runtime';
import { registerApi } from './api';
import { answerWithError } from './errors';
import { registerWebApp } from './webApp';

export async function createHttpApp(runtime: Runtime, modules: ServerModule[]): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = runtime.log;
  const app = Fastify({
    loggerInstance,
    // Fastify's own request log holds URLs, and with them searches and signed links.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: runtime.config.trustedProxies,
    bodyLimit: LIMITS.jsonBodyBytes,
    routerOptions: { maxParamLength: 1000 },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerWithError);
  app.setNotFoundHandler((request, reply) => answerWithError(notFound('address'), request, reply));
  acceptEmptyJsonBodies(app);
  app.addHook('onRequest', async (_, reply) => {
    reply.headers({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'same-origin' });
  });
  app.addHook('onResponse', async (request, { statusCode: status, elapsedTime }) => {
    request.log.info(
      { method: request.method, route: request.routeOptions.url, status, ms: Math.round(elapsedTime) },
      'request',
    );
  });

  // Sessions travel in a header, never in a cookie, so another origin gains nothing by calling.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 3600 });
  await app.register(rateLimit, { global: false, timeWindow: MINUTE });
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hiredeck', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  registerApi(
    app,
    runtime,
    Object.assign({}, ...modules.map(({ handlers }) => handlers)) as Record<string, unknown>,
  );
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  for (const { pages } of modules) {
    if (!pages) continue;
    await app.register(async (scope) => {
      scope.addHook('onRoute', (route) => {
        route.schema = { ...route.schema, hide: true };
      });
      await pages(scope, runtime);
    });
  }
  await registerWebApp(app);
  return app;
}

/** Many clients name JSON on every call, a DELETE without a body included. */
function acceptEmptyJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );
}
