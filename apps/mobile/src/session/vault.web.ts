// A browser has no keychain. Its storage is private to the server's origin.
const KEY = 'hiredeck.credentials';

export async function readVault(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeVault(value: string): Promise<void> {
  localStorage.setItem(KEY, value);
}
