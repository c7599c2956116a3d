import type { LocalFile } from '../../api/LocalFile';
import type { Problem } from '../../api/RequestFailure';

export const ENTRY_VERSION = 1;

export interface Draft {
  id: string;
  route: string;
  request: unknown;
  /** Says what this is in the list of waiting changes: "Note on Ana Ruiz". */
  label: string;
  /** The ids of the records that show a pending marker. */
  records: string[];
  /** What the user typed, shown and offered for copying if the server refuses it. */
  text?: string;
  file?: LocalFile;
}

export interface Entry extends Draft {
  version: typeof ENTRY_VERSION;
  /** The server, user and workspace that it was made for. */
  owner: string;
  idempotencyKey: string;
  /** Milliseconds since 1970, raised where needed so that it orders entries even if the clock goes back. */
  queuedAt: number;
  /** `held` waits for the user's look; `sent` is kept in memory only, until the screens have caught up. */
  state: 'waiting' | 'held' | 'refused' | 'sent';
  /** True once it may have reached the server. */
  attempted: boolean;
  serverErrors: number;
  problem?: Problem;
  result?: unknown;
}

export type Outcome<Result = unknown> =
  | { status: 'sent'; result: Result }
  | { status: 'refused' | 'conflict'; problem: Problem }
  | { status: 'waiting' };

function idIn(record: unknown): string | undefined {
  const id = (record as { id?: unknown } | null | undefined)?.id;
  return typeof id === 'string' ? id : undefined;
}

/** The client-made id of the record that an entry creates. */
function createdId(entry: Entry): string | undefined {
  return idIn((entry.request as { body?: unknown }).body);
}

/** The two ids of a sent create that the server merged into an existing record. */
export function mergeOf(sent: Entry): { from: string; to: string } | undefined {
  const from = createdId(sent);
  const to = idIn(sent.result);
  return from && to && from !== to ? { from, to } : undefined;
}

export function followMerge(later: Entry, sent: Entry): Entry {
  const merge = mergeOf(sent);
  if (!merge) return later;
  const swap = <Value>(value: Value): Value =>
    JSON.parse(JSON.stringify(value), (_key, part: unknown) =>
      part === merge.from ? merge.to : part,
    ) as Value;
  return { ...later, request: swap(later.request), records: swap(later.records) };
}

/** The waiting entries that may be sent, in order: all but those that need a record whose creation is stuck. */
export function sendable(entries: readonly Entry[]): Entry[] {
  const missing: string[] = [];
  return entries.filter((entry) => {
    if (entry.state === 'sent') return false;
    const free =
      entry.state === 'waiting' && !missing.some((id) => JSON.stringify(entry.request).includes(`"${id}"`));
    const created = createdId(entry);
    if (!free && created) missing.push(created);
    return free;
  });
}
