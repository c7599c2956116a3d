import { randomUUID } from 'expo-crypto';

/** An id for a record that this device creates, so that later writes can name it while offline. */
export function newId(): string {
  return randomUUID();
}

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
