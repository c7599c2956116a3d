import {
  routes,
  type QueuedRouteName,
  type RouteDefinition,
  type RouteRequest,
  type RouteResponse,
} from '@hiredeck/contract';
import { checkFileSize, type RequestParts } from '@/api/call';
import { newId } from '@/api/device';
import { keepFile } from '@/api/fileShelf';
import { RequestFailure } from '@/api/RequestFailure';
import { i18n } from '@/i18n/i18n';
import { currentQueue, dropFileOf, replayFor, replayNow } from './outbox';
import type { Draft, Outcome } from './queue/entry';

export type WriteDetails = Pick<Draft, 'label' | 'records' | 'text' | 'file'>;

export interface Receipt<Name extends QueuedRouteName> {
  id: string;
  /** The server's answer, or `waiting` as soon as it is clear that none is coming now. Never rejects. */
  outcome: Promise<Outcome<RouteResponse<Name>>>;
}

/** Refuses now what the server would refuse later, while the form is still open. */
function checkBody(route: RouteDefinition, { body }: RequestParts): void {
  const issues = route.body?.safeParse(body).error?.issues ?? [];
  if (!issues[0]) return;
  const fields = Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message]));
  throw new RequestFailure({ status: 400, code: 'invalid', message: issues[0].message, fields });
}

/** Stores a write on the device and starts sending it. Close the form only once this has resolved. */
export async function enqueue<Name extends QueuedRouteName>(
  route: Name,
  request: RouteRequest<Name>,
  details: WriteDetails,
): Promise<Receipt<Name>> {
  const queue = currentQueue();
  checkBody(routes[route], request as RequestParts);
  if (details.file) checkFileSize(routes[route], details.file);
  const id = newId();
  const file = details.file && { ...details.file, keptAs: id };
  try {
    if (details.file) await keepFile(details.file, id);
    await queue.add({ ...details, id, route, request, file });
  } catch {
    await dropFileOf({ file });
    throw new RequestFailure({ status: 0, code: 'not_stored', message: i18n.t('outbox:failure.notStored') });
  }
  return { id, outcome: replayFor(id) as Receipt<Name>['outcome'] };
}

/** Takes back a write that was never sent, or was refused. False means that the server may have it. */
export async function withdrawWrite(id: string): Promise<boolean> {
  const queue = currentQueue();
  await queue.load();
  const entry = await queue.withdraw(id);
  if (entry) await dropFileOf(entry);
  void replayNow();
  return entry !== undefined;
}

/** Sends a refused or held write after all. */
export async function retryWrite(id: string): Promise<void> {
  await currentQueue().release(id);
  await replayNow();
}
