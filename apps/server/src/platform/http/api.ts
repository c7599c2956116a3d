import { errorBody, HEADERS, roleMayCall, routes, type RouteDefinition } from '@hiredeck/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticate, bearerToken, type Caller } from '../authenticate';
import { outsideTransaction, transact } from '../context';
import type { Upload } from '../module';
import { forbidden } from '../refusal';
import type { Runtime } from '../runtime';
import { sha256 } from '../signing';
import { oncePerKey } from './idempotency';
import { fieldTypesOf, readMultipart } from './multipart';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
    upload?: Upload;
  }
}

// Each handler's own types are checked in its module; here they are all alike.
type Step = (ctx: object) => Promise<unknown>;
type AnyHandler =
  | ((ctx: object, request: object) => Promise<unknown>)
  | { prepare: (ctx: object, request: object) => Promise<Step> };

function header(request: FastifyRequest, name: string): string | undefined {
  return request.headers[name]?.toString();
}

/** Identifies the caller and applies the route's access rule, before any of the body is read. */
async function admit(
  runtime: Runtime,
  route: Pick<RouteDefinition, 'access'>,
  request: FastifyRequest,
): Promise<Caller> {
  const caller = await authenticate(runtime, {
    token: bearerToken(request.headers.authorization),
    workspaceId: header(request, HEADERS.workspace),
    timeZone: header(request, HEADERS.timeZone),
  });
  if (route.access === 'account') return caller;
  if (!caller.scope) throw forbidden('You are not a member of this workspace.', 'not_a_member');
  if (!roleMayCall(caller.scope.member.role, route)) throw forbidden('Only admins can do that.');
  return caller;
}

async function answer(
  runtime: Runtime,
  route: RouteDefinition,
  handler: AnyHandler,
  request: FastifyRequest,
): Promise<unknown> {
  const { caller, params, query, body, upload: file } = request;
  const input = { params, query, body, file };
  const identity = caller ? { ...caller, ...caller.scope } : { headers: request.headers };
  const reading = { ...outsideTransaction(runtime), ...identity };
  const step: Step =
    'prepare' in handler ? await handler.prepare(reading, input) : (ctx) => handler(ctx, input);
  if (!route.write || !caller) return step(reading);

  const key = header(request, HEADERS.idempotencyKey);
  return transact(runtime, (tx) => {
    const write = (): Promise<unknown> => step({ ...tx, ...identity, cause: 'member' });
    if (!key) return write();
    const workspaceId = route.access === 'account' ? null : caller.scope?.workspace.id;
    const upload = file && sha256(file.bytes);
    const fingerprint = sha256(
      JSON.stringify([workspaceId, route.method, route.path, params, query, body, upload]),
    );
    return oncePerKey({ ...tx, ...caller }, { key, fingerprint }, async () =>
      route.response.parse(await write()),
    );
  });
}

/** Serves every route of the contract. This is the only way into a handler, and so into a write. */
export function registerApi(app: FastifyInstance, runtime: Runtime, handlers: Record<string, unknown>): void {
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const handler = handlers[name] as AnyHandler | undefined;
    if (!handler) throw new Error(`No module handles the route ${name}.`);
    const { method, path, summary, access, params, query, body, response, upload, status = 200 } = route;
    const fieldTypes = fieldTypesOf(upload && body);
    const isPublic = access === 'public';
    app.route({
      method,
      url: path,
      config: isPublic && route.write ? { rateLimit: { max: runtime.config.signInsPerMinute } } : {},
      schema: {
        operationId: name,
        summary,
        description: `Access: ${access}.`,
        tags: [path.split('/')[1] ?? ''],
        security: isPublic ? [] : [{ session: [] }],
        ...(upload && { consumes: ['application/json', 'multipart/form-data'] }),
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { [status]: response, default: errorBody },
      },
      async onRequest(request) {
        if (!isPublic) request.caller = await admit(runtime, route, request);
      },
      async preValidation(request) {
        if (upload && request.isMultipart()) {
          ({ body: request.body, file: request.upload } = await readMultipart(request, upload, fieldTypes));
        }
        if (body) request.body ??= {};
      },
      async handler(request, reply) {
        const result = await answer(runtime, route, handler, request);
        return reply.code(status).header('cache-control', 'no-store').send(result);
      },
    });
  }
}
