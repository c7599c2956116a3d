import { onlineManager, QueryClient } from '@tanstack/react-query';
import { problemOf } from './RequestFailure';

/** Roots that live events and writes refresh, and that are kept for offline use. */
export const LIVE_ROOTS = [
  'account',
  'activity',
  'automations',
  'candidate',
  'candidateCounts',
  'candidates',
  'dashboard',
  'feedback',
  'fit',
  'interviews',
  'invites',
  'jobs',
  'members',
  'messages',
  'notifications',
  'postings',
  'stages',
  'tags',
  'tasks',
  'templates',
  'views',
] as const;
export type LiveRoot = (typeof LIVE_ROOTS)[number];

/** The first part of every query key. `passing` is for previews and signed URLs: never refreshed or stored. */
export type QueryRoot = LiveRoot | 'passing';

/** One quiet retry covers a dropped connection. A timeout has already made the user wait. */
function deservesRetry(failures: number, error: unknown): boolean {
  return failures === 0 && onlineManager.isOnline() && problemOf(error)?.code === 'unreachable';
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // With `always`, a read that has nothing cached fails with a message offline, and doesn't spin for ever.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 30_000,
      gcTime: 24 * 60 * 60 * 1000,
      retry: deservesRetry,
    },
    mutations: { networkMode: 'always' },
  },
});

queryClient.setQueryDefaults(['passing'], {
  gcTime: 0,
  staleTime: 0,
  refetchOnReconnect: false,
  refetchOnWindowFocus: false,
});
