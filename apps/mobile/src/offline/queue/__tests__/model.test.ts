import fc from 'fast-check';
import type { Entry } from '../entry';
import { draft, failure, memoryStore, openQueue } from './device';

const OWNERS = ['ana|acme', 'ana|globex', 'bo|acme'];
const FAULTS = [
  'none',
  'none',
  'requestLost',
  'replyLost',
  'expired',
  'busy',
  'killed',
  'diskFails',
] as const;

const step = fc.record({
  device: fc.nat(2),
  action: fc.constantFrom(
    'write',
    'write',
    'write',
    'writeBad',
    'replay',
    'replay',
    'restart',
    'switch',
    'network',
    'undo',
  ),
  owner: fc.constantFrom(...OWNERS),
});

test('no write is lost, doubled, reordered or sent as someone else', async () => {
  const scenario = fc.asyncProperty(
    fc.array(step, { minLength: 20, maxLength: 80 }),
    fc.array(fc.constantFrom(...FAULTS), { maxLength: 60, size: 'max' }),
    async (steps, faults) => {
      const applied: { id: string; as: string }[] = [];
      const answered = new Set<string>();
      const accepted: { id: string; owner: string; device: number; bad: boolean }[] = [];
      const undone = new Set<string>();

      function makeDevice() {
        const disk = memoryStore();
        let diskFails = false;
        const store = {
          ...disk,
          multiRemove: async (keys: readonly string[]) => {
            if (!diskFails) return disk.multiRemove(keys);
            diskFails = false;
            throw new Error('Disk error');
          },
        };
        const device = {
          online: true,
          owner: '',
          app: undefined as Awaited<ReturnType<typeof openQueue>> | undefined,
          start,
        };

        async function start(owner: string) {
          device.app?.queue.close();
          device.owner = owner;
          async function send(entry: Entry) {
            const fault = faults.shift();
            if (fault === 'requestLost') throw failure(0);
            if (fault === 'expired') throw failure(401);
            if (fault === 'busy') throw failure(503);
            if (entry.id.startsWith('bad')) throw failure(422);
            if (!answered.has(entry.idempotencyKey)) applied.push({ id: entry.id, as: owner });
            answered.add(entry.idempotencyKey);
            if (fault === 'replyLost') throw failure(0);
            if (fault === 'killed') await start(owner);
            diskFails = fault === 'diskFails';
            return {};
          }
          device.app = await openQueue({ owner, store, send, isOnline: () => device.online });
        }
        return device;
      }

      const devices = [makeDevice(), makeDevice(), makeDevice()];
      for (const device of devices) await device.start(OWNERS[0]!);

      for (const [index, { device: number, action, owner }] of steps.entries()) {
        const device = devices[number]!;
        const { queue, seen } = device.app!;
        if (action === 'write' || action === 'writeBad') {
          const bad = action === 'writeBad';
          const id = `${bad ? 'bad' : 'good'}-${index}`;
          await queue.add(draft(id));
          accepted.push({ id, owner: device.owner, device: number, bad });
        }
        if (action === 'replay') await queue.replay();
        if (action === 'restart') await device.start(device.owner);
        if (action === 'switch') await device.start(owner);
        if (action === 'network') device.online = !device.online;
        const last = seen.entries.at(-1);
        if (action === 'undo' && last && (await queue.withdraw(last.id))) undone.add(last.id);
      }

      faults.length = 0;
      for (const [number, device] of devices.entries()) {
        device.online = true;
        for (const owner of OWNERS) {
          await device.start(owner);
          expect(await device.app!.queue.replay()).toBe(true);
          const made = accepted.filter((write) => write.device === number && write.owner === owner);
          const kept = made.filter(({ id }) => !undone.has(id));
          const arrived = applied.filter(({ id }) => made.some((write) => write.id === id));
          expect(arrived).toEqual(kept.filter(({ bad }) => !bad).map(({ id }) => ({ id, as: owner })));
          const left = device.app!.seen.entries.filter(({ state }) => state !== 'sent');
          expect(left.map(({ state, text }) => [state, text])).toEqual(
            kept.filter(({ bad }) => bad).map(({ id }) => ['refused', `text of ${id}`]),
          );
        }
      }
    },
  );
  await fc.assert(scenario, { seed: 2027, numRuns: 200 });
});
