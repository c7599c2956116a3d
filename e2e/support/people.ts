import { randomUUID } from 'node:crypto';
import type { Account, Member, Workspace } from '@hiredeck/contract';
import type { BrowserContextOptions } from '@playwright/test';
import { type Api, apiOf } from './api';

/** A member with a session. */
export interface Person {
  email: string;
  token: string;
  api: Api;
  account: Account;
  member: Member;
  workspace: Workspace;
}

/** Tests share a server, so each signs in under an address of its own. */
export function uniqueEmail(name: string): string {
  return `${name.toLowerCase().replaceAll(' ', '.')}@${randomUUID().slice(0, 8)}.example`;
}

/** Signs in through the stand-in. With `workspaceName`, it also founds that workspace. */
export async function signInAs(serverUrl: string, email: string, workspaceName?: string): Promise<Person> {
  const { token } = await apiOf(serverUrl)('signIn', { body: { id_token: email, time_zone: 'UTC' } });
  const api = apiOf(serverUrl, token);
  if (workspaceName) await api('foundWorkspace', { body: { name: workspaceName, time_zone: 'UTC' } });
  const account = await api('getAccount');
  const { member, workspace } = account;
  if (!member || !workspace) throw new Error(`${email} belongs to no workspace.`);
  return { email, token, api, account, member, workspace };
}

/** What the web app keeps after signing in: see its `session/savedSession.ts`. */
export function storedSession(
  url: string,
  { token, account }: Person,
): BrowserContextOptions['storageState'] {
  const localStorage = Object.entries({
    'hiredeck.credentials': { server: { url }, token, userId: account.user.id },
    'session|account': account,
  }).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
  return { cookies: [], origins: [{ origin: url, localStorage }] };
}
