import { LIMITS } from '@hiredeck/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { errorCodeOf } from '../../db/database';
import { conflict, Refusal, tooLarge, unavailable } from '../refusal';

const DISK_FULL = ['ENOSPC', 'EDQUOT', '53100'];
const DATABASE_AWAY = /^(ECONNREFUSED|ECONNRESET|EPIPE|08...|57P0.|53300)$/;

function isConnectionLoss(error: unknown): boolean {
  // The driver gives these no code.
  return (
    error instanceof Error &&
    (/^Connection terminated|not queryable|timeout exceeded when trying to connect/.test(error.message) ||
      isConnectionLoss(error.cause))
  );
}

/** The answer for any error that is not a fault of ours; null for one that is. */
export function refusalFor(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation.map(({ instancePath, message = 'Check this.' }): [string, string] => [
      instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body'),
      message,
    ]);
    const message = problems
      .slice(0, 3)
      .map(([field, problem]) => `${field}: ${problem}`)
      .join(' ');
    return new Refusal(400, {
      code: 'invalid',
      message,
      fields: Object.fromEntries(problems.slice(0, 50).reverse()),
    });
  }
  const code = errorCodeOf(error) ?? '';
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return tooLarge(`That request is too large. The limit is ${LIMITS.jsonBodyBytes / 2 ** 20} MB.`);
  }
  if (/^22...$/.test(code)) {
    const message = "That holds a value that can't be stored, such as a NUL character or an impossible date.";
    return new Refusal(400, { code: 'invalid', message });
  }
  if (code === '23505') return conflict('already_exists', 'That already exists.');
  if (code === '23503')
    return conflict('changed_meanwhile', 'Something that this depends on has just changed. Try again.');
  if (DISK_FULL.includes(code))
    return unavailable("The server's disk is full, so nothing was saved. Tell whoever runs it.");
  if (DATABASE_AWAY.test(code) || isConnectionLoss(error)) {
    return unavailable("The server can't reach its database. Try again in a moment.");
  }
  const status = (error as { statusCode?: number } | null)?.statusCode ?? 500;
  if (status >= 500 || !(error instanceof Error)) return null;
  return new Refusal(status, {
    code: status === 429 ? 'rate_limited' : 'bad_request',
    message: error.message,
  });
}

export function answerWithError(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = refusalFor(error);
  if (!refusal || refusal.status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  const body = refusal?.body ?? {
    code: 'server_error',
    message: 'Something went wrong on the server. Try again.',
  };
  return reply
    .code(refusal?.status ?? 500)
    .type('application/json')
    .send(JSON.stringify(body));
}
