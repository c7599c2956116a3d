import type { Entry } from '../entry';
import { draft, failure, memoryStore, openQueue } from './device';

test('a refused create holds back only what depends on it, until it is retried', async () => {
  const sent: Entry[] = [];
  let refusing = true;
  const { queue, states } = await openQueue({
    send: async (entry) => {
      sent.push(entry);
      if (refusing && entry.id === 'create') throw failure(422);
      return {};
    },
  });
  await queue.add(draft('create', { body: { id: 'c1' } }));
  await queue.add(draft('task', { body: { id: 't1', candidate_id: 'c1' } }));
  await queue.add(draft('tick', { params: { id: 't1' } }));
  await queue.add(draft('other', { body: { candidate_id: 'c2' } }));
  await queue.replay();
  expect(states()).toEqual({ create: 'refused', task: 'waiting', tick: 'waiting', other: 'sent' });

  refusing = false;
  await queue.release('create');
  await queue.replay();
  expect(sent.map(({ id }) => id)).toEqual(['create', 'other', 'create', 'task', 'tick']);
  expect(sent[2]!.idempotencyKey).not.toBe(sent[0]!.idempotencyKey);
});

test('later writes follow a merged duplicate, also those made afterwards', async () => {
  const requests: unknown[] = [];
  const { queue } = await openQueue({
    send: async ({ request }) => (requests.push(request), { id: 'existing' }),
  });
  await queue.add(draft('create', { body: { id: 'mine' } }));
  await queue.add(draft('note', { body: { candidate_id: 'mine' } }));
  await queue.replay();
  await queue.add(draft('move', { params: { id: 'mine' } }));
  await queue.replay();
  expect(requests.slice(1)).toEqual([{ body: { candidate_id: 'existing' } }, { params: { id: 'existing' } }]);
});

test("a device's own moves don't conflict with each other", async () => {
  let version = 1;
  const versionOf = (entry: Entry) => (entry.request as { version: number }).version;
  const { queue, states } = await openQueue({
    send: async (entry) => {
      if (versionOf(entry) !== version) throw failure(409);
      return { version: ++version };
    },
    rebase: (later, sent) =>
      versionOf(later) === versionOf(sent) ? { ...later, request: sent.result } : later,
  });
  for (const id of ['a', 'b', 'c']) await queue.add(draft(id, { version: 1 }));
  await queue.replay();
  await queue.add(draft('d', { version: 1 }));
  await queue.replay();
  expect(states()).toEqual({ a: 'sent', b: 'sent', c: 'sent', d: 'sent' });
});

test('a conflict drops the write and holds those that its rule picks', async () => {
  const { queue, states } = await openQueue({
    send: async ({ id }) => (id === 'move' ? Promise.reject(failure(409)) : {}),
    yieldTo: () => (later) => later.id === 'message',
  });
  for (const id of ['move', 'message', 'note']) await queue.add(draft(id));
  await queue.replay();
  expect(states()).toEqual({ message: 'held', note: 'sent' });
});

test('a write that keeps crashing the server is set aside with its key', async () => {
  const keys = new Set<string>();
  const { queue, states } = await openQueue({
    send: async ({ id, idempotencyKey }) => {
      if (id !== 'crash') return {};
      keys.add(idempotencyKey);
      throw failure(500);
    },
  });
  for (const id of ['crash', 'next']) await queue.add(draft(id));
  for (let tries = 0; tries < 5; tries++) await queue.replay();
  expect(states()).toEqual({ crash: 'refused', next: 'sent' });
  await queue.release('crash');
  await queue.replay();
  expect(keys.size).toBe(1);
});

test('a write that the disk refuses is reported, and never sent', async () => {
  const send = jest.fn();
  const store = { ...memoryStore(), setItem: () => Promise.reject(new Error('Disk full')) };
  const { queue } = await openQueue({ send, store });
  await expect(queue.add(draft('note'))).rejects.toThrow('Disk full');
  await queue.replay();
  expect(send).not.toHaveBeenCalled();
});
