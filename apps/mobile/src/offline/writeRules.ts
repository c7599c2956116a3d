import type { QueuedRouteName, RouteRequest, RouteResponse } from '@hiredeck/contract';
import type { Problem } from '@/api/RequestFailure';
import type { Entry } from './queue/entry';

/** A queue entry, typed by its route. Checking `route` narrows `request` and `result`. */
export type QueuedWrite<Name extends QueuedRouteName = QueuedRouteName> = {
  [Each in Name]: Pick<
    Entry,
    'id' | 'label' | 'records' | 'text' | 'file' | 'queuedAt' | 'state' | 'problem'
  > & {
    route: Each;
    request: RouteRequest<Each>;
    /** The server's answer, once `state` is `sent`. */
    result?: RouteResponse<Each>;
  };
}[Name];

export interface ConflictNotice {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Picks the later writes that should wait for the user's look. */
  holds?: (later: QueuedWrite) => boolean;
}

export interface WriteRule<Name extends QueuedRouteName> {
  /** On a 409: return a notice to let the server win and drop the write, or nothing to list it as refused. */
  onConflict?: (write: QueuedWrite<Name>, problem: Problem) => ConflictNotice | undefined;
  /** After this route succeeds: return a later write's new request, or nothing to leave it. Must be repeatable. */
  rebase?: (sent: QueuedWrite<Name>, later: QueuedWrite) => QueuedWrite['request'] | undefined;
}

const rules = new Map<string, WriteRule<QueuedRouteName>>();

/** Call it from a module that `subjects/writeRules.ts` imports, so that it is in place before the first replay. */
export function registerWriteRule<Name extends QueuedRouteName>(route: Name, rule: WriteRule<Name>): void {
  rules.set(route, rule as unknown as WriteRule<QueuedRouteName>);
}

export function typed(entry: Entry): QueuedWrite {
  return entry as unknown as QueuedWrite;
}

export function rebaseByRule(later: Entry, sent: Entry): Entry {
  const request = rules.get(sent.route)?.rebase?.(typed(sent), typed(later));
  return request ? { ...later, request } : later;
}

export function conflictNotice(entry: Entry, problem: Problem): ConflictNotice | undefined {
  return rules.get(entry.route)?.onConflict?.(typed(entry), problem);
}
