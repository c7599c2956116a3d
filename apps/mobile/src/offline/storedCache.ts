import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { problemOf } from '@/api/RequestFailure';
import { keysUnder, readUnder, type KeyValueStore } from './KeyValueStore';

const PREFIX = 'cache|';
/** Raise it when a response changes shape, so that the app never reads an older one. */
const FORMAT = 1;
/** For all workspaces together: Android gives the app 6 MB, and the queue must always find room. */
export const CACHE_BYTES = 3_000_000;
const QUERY_BYTES = 750_000;
const WRITE_DELAY_MS = 300;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

function bytesOf(key: string, text: string): number {
  return new TextEncoder().encode(key + text).length;
}

/** Keeps an owner's queries on the device, one storage key each, dropping the longest unread first. */
export class StoredCache {
  /** Sizes by key, oldest first. */
  private readonly sizes = new Map<string, number>();
  private readonly changed = new Set<Query>();
  private readonly prefix: string;
  private restored: StoredQuery[] = [];
  private writing: Promise<void> = Promise.resolve();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly store: KeyValueStore,
    owner: string,
  ) {
    this.prefix = `${PREFIX}${FORMAT}|${owner}|`;
  }

  async load(): Promise<void> {
    const stored = await readUnder<StoredQuery>(this.store, PREFIX).catch(() => []);
    stored.sort((a, b) => a.value.updatedAt - b.value.updatedAt);
    stored.forEach(({ key, text }) => this.sizes.set(key, bytesOf(key, text)));
    this.restored = stored.filter(({ key }) => key.startsWith(this.prefix)).map(({ value }) => value);
  }

  /** Fills the client with what was loaded, marked stale, and stores what it reads from now on. */
  attach(client: QueryClient): void {
    this.restored
      .splice(0)
      .forEach(({ queryKey, data, updatedAt }) => client.setQueryData(queryKey, data, { updatedAt }));
    void client.invalidateQueries({ refetchType: 'none' });
    this.unsubscribe = client.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated') return;
      const query = event.query as Query;
      if (query.queryKey[0] === 'passing') return;
      const status = event.action.type === 'error' ? problemOf(event.action.error)?.status : undefined;
      // What was erased, or may no longer be seen, must not stay readable from the cache.
      const gone = status === 403 || status === 404;
      if (gone) query.setState({ data: undefined });
      if (!gone && event.action.type !== 'success') return;
      this.changed.add(query);
      this.timer ??= setTimeout(() => void this.flush(), WRITE_DELAY_MS);
    });
  }

  detach(): Promise<void> {
    this.unsubscribe?.();
    return this.flush();
  }

  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    for (const { queryHash, queryKey, state } of this.changed) {
      const stored = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
      // A full disk costs only the offline copy.
      this.writing = this.writing
        .then(() => this.write(this.prefix + queryHash, stored))
        .catch(() => undefined);
    }
    this.changed.clear();
    return this.writing;
  }

  private async write(key: string, stored: StoredQuery): Promise<void> {
    const text = JSON.stringify(stored);
    const bytes = bytesOf(key, text);
    this.sizes.delete(key);
    if (stored.data === undefined || bytes > QUERY_BYTES) return this.store.multiRemove([key]);

    let total = [...this.sizes.values()].reduce((sum, size) => sum + size, bytes);
    for (const [oldest, size] of this.sizes) {
      if (total <= CACHE_BYTES) break;
      await this.store.multiRemove([oldest]);
      this.sizes.delete(oldest);
      total -= size;
    }
    this.sizes.set(key, bytes);
    await this.store.setItem(key, text);
  }
}

export async function eraseStoredCache(store: KeyValueStore): Promise<void> {
  const keys = await keysUnder(store, PREFIX);
  if (keys.length > 0) await store.multiRemove(keys);
}
