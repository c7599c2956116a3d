import { QueryClient } from '@tanstack/react-query';
import { failure, memoryStore } from '../queue/__tests__/device';
import { CACHE_BYTES, StoredCache } from '../storedCache';

async function open(store: ReturnType<typeof memoryStore>, owner: string) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const cache = new StoredCache(store, owner);
  await cache.load();
  cache.attach(client);
  return { client, cache };
}

test('all workspaces share 3 MB, the oldest reads go first, and none sees another', async () => {
  const store = memoryStore();
  for (const owner of ['acme', 'globex']) {
    const { client, cache } = await open(store, owner);
    expect(client.getQueryCache().getAll()).toEqual([]);
    for (let page = 0; page < 8; page++) client.setQueryData(['candidates', page], '漢'.repeat(100_000));
    client.setQueryData(['candidates', 'oversized'], 'x'.repeat(2_000_000));
    client.setQueryData(['passing'], 'preview');
    await cache.detach();
  }
  expect(Buffer.byteLength([...store.values].flat().join(''))).toBeLessThanOrEqual(CACHE_BYTES);
  expect((await open(store, 'globex')).client.getQueryCache().getAll()).toHaveLength(8);
  expect((await open(store, 'acme')).client.getQueryCache().getAll()).toHaveLength(1);
});

test.each([
  [404, undefined, 0],
  [0, 'Ana', 1],
])('after a read fails with %s, the cache holds %s', async (status, data, storedCount) => {
  const store = memoryStore();
  const { client, cache } = await open(store, 'acme');
  client.setQueryData(['candidate'], 'Ana');
  await cache.flush();
  await client.prefetchQuery({ queryKey: ['candidate'], queryFn: () => Promise.reject(failure(status)) });
  await cache.detach();
  expect(client.getQueryData(['candidate'])).toBe(data);
  expect(store.values.size).toBe(storedCount);
});
