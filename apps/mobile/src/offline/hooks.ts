import type { QueuedRouteName } from '@hiredeck/contract';
import { onlineManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useOutbox } from './outbox';
import { mergeOf } from './queue/entry';
import type { QueuedWrite } from './writeRules';

/** For each route, how one of its writes changes the data. The data may already include the write. */
export type Folds<Data> = { [Name in QueuedRouteName]?: (data: Data, write: QueuedWrite<Name>) => Data };

/**
 * The writes to these routes that a query's data may not show yet, oldest first: those still to be
 * sent, and those sent since the data was read. Refused writes are left out.
 */
export function useQueuedWrites<Name extends QueuedRouteName>(
  names: readonly Name[],
  { dataUpdatedAt }: { dataUpdatedAt: number },
): QueuedWrite<Name>[] {
  const entries = useOutbox(
    useShallow(({ entries: all, refetchedFrom }) =>
      all.filter(({ id, route, state }) => {
        if (state === 'refused' || !names.includes(route as Name)) return false;
        return state !== 'sent' || dataUpdatedAt <= (refetchedFrom[id] ?? Infinity);
      }),
    ),
  );
  return entries as unknown as QueuedWrite<Name>[];
}

/** A query's data with the queued writes applied over it. Keep `folds` stable between renders. */
export function useFolded<Data>(
  query: { data: Data | undefined; dataUpdatedAt: number },
  folds: NoInfer<Folds<Data>>,
): Data | undefined {
  const writes = useQueuedWrites(Object.keys(folds) as QueuedRouteName[], query);
  const { data } = query;
  return useMemo(() => {
    if (data === undefined) return undefined;
    const byRoute = folds as unknown as Record<QueuedRouteName, (data: Data, write: QueuedWrite) => Data>;
    return writes.reduce<Data>((folded, write) => byRoute[write.route](folded, write), data);
  }, [data, folds, writes]);
}

/** Whether a write that names this record has yet to reach the server. */
export function useIsPending(recordId: string): boolean {
  return useOutbox(({ entries }) =>
    entries.some(
      ({ state, records }) => (state === 'waiting' || state === 'held') && records.includes(recordId),
    ),
  );
}

/** The id that the server knows a record by, which differs from a client-made id after a merge. */
export function useServerId(id: string): string {
  return useOutbox(({ entries }) => entries.map(mergeOf).find((merge) => merge?.from === id)?.to ?? id);
}

function subscribeToNetwork(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
}
