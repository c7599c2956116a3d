import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import type { FileStore } from './fileStore';

/** Writes a small file, reads it back and removes it. `place` names the store in the error. */
export async function checkRoundTrip(store: FileStore, place: string): Promise<void> {
  const token = randomUUID();
  const key = `check/${token}`;
  try {
    await store.put(key, Buffer.from(token));
    const stored = await store.read(key);
    const readBack = stored && (await text(stored));
    await store.remove(key);
    if (readBack !== token) throw new Error('A test file did not come back as it was written.');
  } catch (cause) {
    const detail = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`Files can't be stored in ${place}. ${detail}`, { cause });
  }
}
