import type { Query } from '@tanstack/react-query';
import { LIVE_ROOTS, queryClient, type LiveRoot } from './queryClient';

const FIRST_PAUSE_MS = 100;
const LONGEST_PAUSE_MS = 3000;

const wanted = new Set<unknown>();
let waiting: (() => void)[] = [];
let pause: ReturnType<typeof setTimeout> | undefined;

function refetchWanted(nextPauseMs: number): void {
  pause = undefined;
  if (wanted.size === 0) return;
  const roots = new Set(wanted);
  const started = waiting;
  wanted.clear();
  waiting = [];
  pause = setTimeout(() => refetchWanted(Math.min(nextPauseMs * 3, LONGEST_PAUSE_MS)), nextPauseMs);

  const predicate = (query: Query): boolean => roots.has(query.queryKey[0]);
  // A read already under way may predate the change, and TanStack would let a first read run on.
  void queryClient.cancelQueries({ predicate, type: 'active' });
  started.forEach((notify) => notify());
  void queryClient.invalidateQueries({ predicate });
}

/**
 * Refetches what is on screen under these roots and marks the rest stale. The first request runs at
 * once; further ones are gathered over pauses that grow for as long as they keep coming.
 */
export function refresh(roots: readonly LiveRoot[] = LIVE_ROOTS, onStart?: () => void): void {
  roots.forEach((root) => wanted.add(root));
  if (onStart) waiting.push(onStart);
  if (!pause) refetchWanted(FIRST_PAUSE_MS);
}
