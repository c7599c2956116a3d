import { getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'hiredeck.credentials';

export function readVault(): Promise<string | null> {
  return getItemAsync(KEY);
}

export function writeVault(value: string): Promise<void> {
  return setItemAsync(KEY, value);
}
