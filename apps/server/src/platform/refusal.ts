import type { ErrorBody } from '@hiredeck/contract';

/** A request that the server declines, with a message fit to show to the user. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

type Extras = Pick<ErrorBody, 'current' | 'details' | 'fields'>;

export function invalid(field: string, message: string): Refusal {
  return new Refusal(400, { code: 'invalid', message, fields: { [field]: message } });
}

export function unauthorized(message = 'Sign in again to continue.'): Refusal {
  return new Refusal(401, { code: 'unauthorized', message });
}

export function forbidden(message: string, code = 'forbidden'): Refusal {
  return new Refusal(403, { code, message });
}

/** Also the answer for a record that exists but that the caller may not see. */
export function notFound(noun: string): Refusal {
  return new Refusal(404, { code: 'not_found', message: `That ${noun} doesn't exist, or you can't see it.` });
}

/** The record's present state stands in the way. */
export function conflict(code: string, message: string, extras: Extras = {}): Refusal {
  return new Refusal(409, { code, message, ...extras });
}

export function tooLarge(message: string): Refusal {
  return new Refusal(413, { code: 'too_large', message });
}

/** A well-formed request that a rule of the product forbids. */
export function notAllowed(code: string, message: string, extras: Extras = {}): Refusal {
  return new Refusal(422, { code, message, ...extras });
}

export function unavailable(message: string): Refusal {
  return new Refusal(503, { code: 'unavailable', message });
}
