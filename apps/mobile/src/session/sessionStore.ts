import {
  roleMayCall,
  routes,
  type Account,
  type Member,
  type RouteName,
  type Workspace,
} from '@hiredeck/contract';
import { useState } from 'react';
import { create } from 'zustand';
import type { Credentials } from './savedSession';

export interface SessionState {
  phase: 'starting' | 'signedOut' | 'needsWorkspace' | 'ready';
  credentials: Credentials;
  account: Account | null;
  /** Names the server, user and workspace whose cache and queue are open. */
  owner: string | null;
  /** True when the server ended the last session. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({
  phase: 'starting',
  credentials: { server: { url: '' } },
  account: null,
  owner: null,
  expired: false,
}));

export type WorkspaceAccount = Account & { member: Member; workspace: Workspace };

function inWorkspace(account: Account | null): account is WorkspaceAccount {
  return Boolean(account?.member && account.workspace);
}

/** The signed-in account with its member and workspace, for screens behind the sign-in guard. */
export function useAccount(): WorkspaceAccount {
  const account = useSession((session) => session.account);
  // A screen may render once more on its way out after signing out.
  const [first] = useState(account);
  const shown = inWorkspace(account) ? account : first;
  if (!inWorkspace(shown)) throw new Error('This screen needs a signed-in member.');
  return shown;
}

export function useMe(): Member {
  return useAccount().member;
}

/** Whether my role may call a route. Hide the action when it may not. */
export function useMayCall(name: RouteName): boolean {
  return useSession(({ account }) =>
    account?.member ? roleMayCall(account.member.role, routes[name]) : false,
  );
}
