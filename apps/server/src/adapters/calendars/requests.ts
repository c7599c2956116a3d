import type { z } from 'zod';
import { isWorthRetrying, readReply, type Reply } from '../reply';
import { CalendarFailure } from './calendar';

export interface Service {
  /** As the member knows it, for messages. */
  name: string;
  timeoutMs: number;
}

export async function send(service: Service, url: string, init: RequestInit): Promise<Reply> {
  try {
    const signal = AbortSignal.timeout(service.timeoutMs);
    return await readReply(await fetch(url, { ...init, redirect: 'manual', signal }));
  } catch {
    throw new CalendarFailure('temporary', `${service.name} didn't answer.`);
  }
}

export function reconnectNeeded(service: Service): CalendarFailure {
  return new CalendarFailure(
    'reconnect',
    `Connect ${service.name} again, and allow all the access it asks for.`,
  );
}

export function unavailable(service: Service, reply: Reply): CalendarFailure {
  return new CalendarFailure('temporary', `${service.name} is unavailable for now.`, reply.retryAfterSeconds);
}

export function failureFrom(service: Service, reply: Reply): CalendarFailure {
  if (isWorthRetrying(reply)) return unavailable(service, reply);
  return new CalendarFailure('refused', `${service.name} refused the request (HTTP ${reply.status}).`);
}

export function requireSuccess(service: Service, reply: Reply): void {
  if (!reply.ok) throw failureFrom(service, reply);
}

export function bodyOf<Body>(service: Service, reply: Reply, schema: z.ZodType<Body>): Body {
  requireSuccess(service, reply);
  const result = schema.safeParse(reply.body);
  if (!result.success) throw unavailable(service, reply);
  return result.data;
}
