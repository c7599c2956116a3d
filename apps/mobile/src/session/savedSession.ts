import type { Account } from '@hiredeck/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { ServerAddress } from '@/api/connection';
import { readVault, writeVault } from './vault';

const ACCOUNT_KEY = 'session|account';

/** Saved as one value, so that a token is only ever read back with the server that gave it. */
export interface Credentials {
  server: ServerAddress;
  token?: string;
  userId?: string;
  /** False while the server is the build's default, which may change between runs of `npm run phone`. */
  chosen?: boolean;
}

function defaultServer(): ServerAddress {
  const ownOrigin = Platform.OS === 'web' ? window.location.origin : '';
  return {
    url: (process.env.EXPO_PUBLIC_SERVER_URL || ownOrigin).replace(/\/+$/, ''),
    secret: process.env.EXPO_PUBLIC_LOCAL_SECRET || undefined,
  };
}

async function parsed<Value>(reading: Promise<string | null>): Promise<Value | null> {
  try {
    return JSON.parse((await reading) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export async function readSavedSession(): Promise<{ credentials: Credentials; account: Account | null }> {
  const [saved, account] = await Promise.all([
    parsed<Credentials>(readVault()),
    parsed<Account>(AsyncStorage.getItem(ACCOUNT_KEY)),
  ]);
  const server = saved?.chosen ? saved.server : defaultServer();
  // iOS keeps the keychain through a reinstall, so a token counts only together with its account.
  const valid = saved?.token && saved.server.url === server.url && saved.userId === account?.user.id;
  return valid
    ? { credentials: { ...saved, server }, account }
    : { credentials: { server, chosen: saved?.chosen }, account: null };
}

export async function saveSession(credentials: Credentials, account: Account | null): Promise<void> {
  await writeVault(JSON.stringify({ ...credentials, userId: account?.user.id }));
  await (account
    ? AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account))
    : AsyncStorage.removeItem(ACCOUNT_KEY));
}
