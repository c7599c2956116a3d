/** The part of AsyncStorage that the queue and the cache use. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export async function keysUnder(store: KeyValueStore, prefix: string): Promise<string[]> {
  return (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export interface Stored<Value> {
  key: string;
  text: string;
  value: Value;
}

/** Every JSON value under a prefix. A damaged one is skipped, so that it can't take the rest with it. */
export async function readUnder<Value>(store: KeyValueStore, prefix: string): Promise<Stored<Value>[]> {
  const keys = await keysUnder(store, prefix);
  const pairs = keys.length > 0 ? await store.multiGet(keys) : [];
  return pairs.flatMap(([key, text]) => {
    try {
      return text ? [{ key, text, value: JSON.parse(text) as Value }] : [];
    } catch {
      return [];
    }
  });
}
