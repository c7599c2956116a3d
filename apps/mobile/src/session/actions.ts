import { Platform } from 'react-native';
import { call } from '@/api/call';
import type { ServerAddress } from '@/api/connection';
import { deviceTimeZone } from '@/api/device';
import { askToConfirm } from '@/components/confirm';
import { i18n } from '@/i18n/i18n';
import { countStoredWrites, eraseStoredWrites } from '@/offline/outbox';
import { enterSession, readAccount, userPrefix } from './lifecycle';
import { useSession } from './sessionStore';

/** Trades a Google ID token, or in local mode an email address, for a session. */
export async function signIn(idToken: string): Promise<void> {
  const { server, chosen } = useSession.getState().credentials;
  const device = Platform.select({
    ios: i18n.t('signIn:device.ios'),
    android: i18n.t('signIn:device.android'),
    default: i18n.t('signIn:device.web'),
  });
  const body = { id_token: idToken, time_zone: deviceTimeZone(), device };
  const { token } = await call('signIn', { body }, { caller: { server } });
  await enterSession({ server, chosen, token }, await readAccount({ server, token }));
}

/** Opens another of my workspaces, with its own cache and queue. Needs the server. */
export async function switchWorkspace(workspaceId: string): Promise<void> {
  const { credentials } = useSession.getState();
  const caller = { server: credentials.server, token: credentials.token, workspaceId };
  await call('switchWorkspace', { params: { id: workspaceId } }, { caller });
  await enterSession(credentials, await readAccount(caller));
}

/** Forgets the session, its cache and its unsent writes without asking, as after deleting the account. */
export async function forgetSession(): Promise<void> {
  const { credentials, account } = useSession.getState();
  await enterSession({ server: credentials.server, chosen: credentials.chosen }, null);
  if (account) await eraseStoredWrites(userPrefix(credentials, account));
}

/** Signs out, after a warning if writes are waiting. Resolves to false if the user stays. */
export async function signOut(): Promise<boolean> {
  const { credentials, account } = useSession.getState();
  if (!account) return true;
  const count = await countStoredWrites(userPrefix(credentials, account));
  const agreed =
    count === 0 ||
    (await askToConfirm({
      title: i18n.t('signIn:unsent.title', { count }),
      message: i18n.t('signIn:unsent.message', { count }),
      confirmLabel: i18n.t('signIn:unsent.confirm'),
      destructive: true,
    }));
  if (!agreed) return false;
  await forgetSession();
  // Offline, the server isn't told, but the device no longer holds the token.
  const caller = { server: credentials.server, token: credentials.token };
  void call('signOut', {}, { caller }).catch(() => undefined);
  return true;
}

/** Points the app at a server, signing out of any other first. Resolves to false if the user stays. */
export async function connectToServer(server: ServerAddress): Promise<boolean> {
  if (server.url !== useSession.getState().credentials.server.url && !(await signOut())) return false;
  const { credentials, account } = useSession.getState();
  await enterSession({ ...credentials, server, chosen: true }, account);
  return true;
}
