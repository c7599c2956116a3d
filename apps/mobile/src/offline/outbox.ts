import type { QueuedRouteName, RouteRequest } from '@hiredeck/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { call } from '@/api/call';
import { useConnection, type Caller } from '@/api/connection';
import { newId } from '@/api/device';
import { dropFile } from '@/api/fileShelf';
import { LIVE_ROOTS } from '@/api/queryClient';
import { refresh } from '@/api/refresh';
import { showToast } from '@/components/toast';
import { i18n } from '@/i18n/i18n';
import { readUnder } from './KeyValueStore';
import type { Entry, Outcome } from './queue/entry';
import { QUEUE_PREFIX, WriteQueue } from './queue/WriteQueue';
import { aloneAmongTabs, onChangeInOtherTab } from './tabs';
import { conflictNotice, rebaseByRule, typed } from './writeRules';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

interface OutboxState {
  entries: Entry[];
  /** For each sent entry, when the refetch that includes it began. */
  refetchedFrom: Record<string, number>;
  /** True when the last replay had to stop with work left. */
  stalled: boolean;
}

const EMPTY: OutboxState = { entries: [], refetchedFrom: {}, stalled: false };
export const useOutbox = create<OutboxState>(() => EMPTY);

const outcomeListeners = new Map<string, (outcome: Outcome) => void>();
let current: WriteQueue | undefined;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let retryMs = FIRST_RETRY_MS;

export function currentQueue(): WriteQueue {
  if (!current) throw new Error('Writes can be queued only inside a workspace.');
  return current;
}

/** Sends what is waiting now, and keeps trying, less and less often, if the server doesn't answer. */
export async function replayNow(): Promise<void> {
  const queue = current;
  const finished = await queue?.replay();
  if (!queue || queue !== current) return;
  useOutbox.setState({ stalled: !finished });
  clearTimeout(retryTimer);
  if (!finished && onlineManager.isOnline()) retryTimer = setTimeout(() => void replayNow(), retryMs);
  retryMs = finished ? FIRST_RETRY_MS : Math.min(retryMs * 2, LONGEST_RETRY_MS);
}

export function replayFor(id: string): Promise<Outcome> {
  return new Promise<Outcome>((resolve) => {
    outcomeListeners.set(id, resolve);
    void replayNow().then(() => resolve({ status: 'waiting' }));
  }).finally(() => outcomeListeners.delete(id));
}

export async function dropFileOf({ file }: Pick<Entry, 'file'>): Promise<void> {
  // A copy left behind costs only space.
  if (file?.keptAs) await dropFile(file.keptAs).catch(() => undefined);
}

function announce(entry: Entry, outcome: Outcome): void {
  if (outcome.status === 'refused') {
    showToast({
      tone: 'bad',
      message: i18n.t('outbox:refusedToast', { label: entry.label, why: outcome.problem.message }),
    });
  } else {
    void dropFileOf(entry);
  }
  refresh(LIVE_ROOTS, () =>
    useOutbox.setState(({ entries, refetchedFrom }) => {
      const stillListed = Object.entries(refetchedFrom).filter(([id]) =>
        entries.some((other) => other.id === id),
      );
      return { refetchedFrom: { ...Object.fromEntries(stillListed), [entry.id]: Date.now() } };
    }),
  );
  outcomeListeners.get(entry.id)?.(outcome);
}

/** Opens an owner's queue. It sends as `caller` and nobody else. Returns what closes it. */
export function openOutbox(owner: string, caller: Caller): () => void {
  const queue = new WriteQueue({
    owner,
    store: AsyncStorage,
    now: Date.now,
    newKey: newId,
    isOnline: () => onlineManager.isOnline(),
    send: ({ route, request, file, idempotencyKey }) =>
      call(route as QueuedRouteName, request as RouteRequest<QueuedRouteName>, {
        file,
        idempotencyKey,
        caller,
      }),
    alone: (replay) => aloneAmongTabs(QUEUE_PREFIX + owner, replay),
    rebase: rebaseByRule,
    yieldTo: (entry, problem) => {
      const notice = conflictNotice(entry, problem);
      if (!notice) return undefined;
      showToast({ message: notice.message, action: notice.action });
      return (later) => notice.holds?.(typed(later)) ?? false;
    },
    onChange: (entries) => useOutbox.setState({ entries }),
    onOutcome: announce,
  });
  current = queue;
  const reload = (): Promise<void> => queue.load().catch(() => undefined);
  const replayIf = (worthTrying: boolean): void => void (worthTrying && replayNow());
  const subscriptions = [
    onlineManager.subscribe(replayIf),
    focusManager.subscribe(replayIf),
    useConnection.subscribe((now, before) => replayIf(before.unreachable && !now.unreachable)),
    onChangeInOtherTab(QUEUE_PREFIX + owner, () => void reload()),
  ];
  void reload().then(replayNow);

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(retryTimer);
    queue.close();
    current = undefined;
    useOutbox.setState(EMPTY);
  };
}

/** How many writes are stored for owners that start with `ownerPrefix`: one user, in all their workspaces. */
export async function countStoredWrites(ownerPrefix: string): Promise<number> {
  return (await readUnder<Entry>(AsyncStorage, QUEUE_PREFIX + ownerPrefix)).length;
}

export async function eraseStoredWrites(ownerPrefix: string): Promise<void> {
  const stored = await readUnder<Entry>(AsyncStorage, QUEUE_PREFIX + ownerPrefix);
  if (stored.length > 0) await AsyncStorage.multiRemove(stored.map(({ key }) => key));
  await Promise.all(stored.map(({ value }) => dropFileOf(value)));
}
