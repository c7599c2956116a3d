import type { Account } from '@hiredeck/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { call, onDenied } from '@/api/call';
import { useConnection, type Caller } from '@/api/connection';
import { queryClient } from '@/api/queryClient';
import { refresh } from '@/api/refresh';
import { problemOf } from '@/api/RequestFailure';
import { openOutbox } from '@/offline/outbox';
import { eraseStoredCache, StoredCache } from '@/offline/storedCache';
import { openLiveUpdates } from '@/realtime/liveUpdates';
import { readSavedSession, saveSession, type Credentials } from './savedSession';
import { useSession } from './sessionStore';

let closers: (() => unknown)[] = [];
let lastChange: Promise<unknown> = Promise.resolve();

/** The start of every owner name of this user on this server. */
export function userPrefix({ server }: Credentials, account: Account): string {
  return `${server.url}|${account.user.id}|`;
}

function ownerOf(credentials: Credentials, account: Account | null): string | null {
  return account?.member ? userPrefix(credentials, account) + account.member.workspace_id : null;
}

/** Reads the account in the caller's workspace or, once they have lost that one, in whichever is left. */
export async function readAccount(caller: Caller): Promise<Account> {
  if (!caller.workspaceId) return call('getAccount', {}, { caller });
  const account = await call('getAccount', {}, { caller }).catch((error: unknown) => {
    const status = problemOf(error)?.status;
    if (status !== 403 && status !== 404) throw error;
  });
  return account?.member ? account : readAccount({ ...caller, workspaceId: undefined });
}

/** Follows the account as a query, so that live events, reconnecting and coming to the front all refresh it. */
function followAccount(caller: Caller): () => void {
  const observer = new QueryObserver(queryClient, {
    queryKey: ['account', 'session'],
    staleTime: 0,
    queryFn: async () => {
      const account = await readAccount(caller);
      void inTurn(async () => {
        const session = useSession.getState();
        const changed = JSON.stringify(account) !== JSON.stringify(session.account);
        if (changed && useConnection.getState().caller === caller) await apply(session.credentials, account);
      }).catch(() => undefined);
      return null;
    },
  });
  return observer.subscribe(() => undefined);
}

async function apply(credentials: Credentials, account: Account | null, expired = false): Promise<void> {
  const before = useSession.getState();
  const owner = ownerOf(credentials, account);
  // Unsaved, the session still works until the app closes.
  await saveSession(credentials, account).catch(() => undefined);
  if (account && owner === before.owner && credentials === before.credentials) {
    return useSession.setState({ account });
  }

  const cache = owner ? new StoredCache(AsyncStorage, owner) : undefined;
  await cache?.load();

  // Nothing is awaited from here to the new state, so no screen sees one owner's data under another's name.
  const closing = closers.map((close) => close());
  closers = [];
  queryClient.clear();
  const { server, token } = credentials;
  const caller: Caller = { server, token, workspaceId: account?.member?.workspace_id };
  useConnection.setState({ caller, unreachable: false });
  if (cache && owner && token) {
    cache.attach(queryClient);
    closers.push(
      () => cache.detach(),
      openOutbox(owner, caller),
      openLiveUpdates(server.url, { token, workspace_id: caller.workspaceId }),
    );
  }
  if (account) closers.push(followAccount(caller));
  const signedInPhase = owner ? 'ready' : 'needsWorkspace';
  useSession.setState({ phase: account ? signedInPhase : 'signedOut', credentials, account, owner, expired });

  await Promise.all(closing);
  if (!account) await eraseStoredCache(AsyncStorage);
}

function inTurn(change: () => Promise<void>): Promise<void> {
  const run = lastChange.then(change);
  lastChange = run.catch(() => undefined);
  return run;
}

/** Makes this the app's session: saves it, and opens its cache, queue and socket in place of the last one's. */
export function enterSession(credentials: Credentials, account: Account | null): Promise<void> {
  return inTurn(() => apply(credentials, account));
}

/** Restores the saved session without waiting for the server. */
export async function startSession(): Promise<void> {
  onDenied((status, route, caller) => {
    // A 403 may mean a changed role, which hides the action once the account is read again.
    if (status === 403) return route === 'getAccount' ? undefined : refresh(['account']);
    void inTurn(async () => {
      const { server, chosen, token } = useSession.getState().credentials;
      // The queue stays on the device, and goes on when the same user signs in again.
      if (token && token === caller.token) await apply({ server, chosen }, null, route !== 'signOut');
    }).catch(() => undefined);
  });
  const { credentials, account } = await readSavedSession();
  await enterSession(credentials, account);
}
