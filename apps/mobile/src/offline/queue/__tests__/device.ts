import { RequestFailure } from '../../../api/RequestFailure';
import type { Entry } from '../entry';
import { WriteQueue, type QueueSurroundings } from '../WriteQueue';

export function memoryStore() {
  const values = new Map<string, string>();
  return {
    values,
    getAllKeys: async () => [...values.keys()].reverse(),
    multiGet: async (keys: readonly string[]) => keys.map((key) => [key, values.get(key) ?? null] as const),
    setItem: async (key: string, value: string) => void values.set(key, value),
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => values.delete(key)),
  };
}

export const failure = (status: number) =>
  new RequestFailure({ status, code: 'test', message: `Status ${status}` });

export const draft = (id: string, request: unknown = { body: { text: id } }) => ({
  id,
  route: 'addNote',
  request,
  label: id,
  records: [],
  text: `text of ${id}`,
});

let keys = 0;

export async function openQueue(world: Partial<QueueSurroundings> & Pick<QueueSurroundings, 'send'>) {
  const seen = { entries: [] as Entry[] };
  const queue = new WriteQueue({
    owner: 'ana',
    store: memoryStore(),
    // A clock that runs backwards must not reorder anything.
    now: () => 1_000_000 - keys,
    newKey: () => `key-${keys++}`,
    isOnline: () => true,
    alone: (replay) => replay(),
    rebase: (later) => later,
    yieldTo: () => undefined,
    onChange: (entries) => (seen.entries = entries),
    onOutcome: () => undefined,
    ...world,
  });
  await queue.load();
  return { queue, seen, states: () => Object.fromEntries(seen.entries.map(({ id, state }) => [id, state])) };
}
