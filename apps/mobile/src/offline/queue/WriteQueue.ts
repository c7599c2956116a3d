import { isTemporary, problemOf, type Problem } from '../../api/RequestFailure';
import { readUnder, type KeyValueStore } from '../KeyValueStore';
import { ENTRY_VERSION, followMerge, sendable, type Draft, type Entry, type Outcome } from './entry';

export const QUEUE_PREFIX = 'outbox|';
/** A write that keeps crashing the server is set aside, so that it can't block the rest for ever. */
const MAX_SERVER_ERRORS = 5;
const SENT_ENTRIES_KEPT = 100;

export interface QueueSurroundings {
  owner: string;
  store: KeyValueStore;
  now: () => number;
  newKey: () => string;
  isOnline: () => boolean;
  send: (entry: Entry) => Promise<unknown>;
  /** Runs a replay while no other browser tab does. */
  alone: (replay: () => Promise<void>) => Promise<void>;
  /** Adjusts a later entry to what an earlier one did on the server. */
  rebase: (later: Entry, sent: Entry) => Entry;
  /** For a 409 that the server simply wins, says which later entries to hold. Otherwise it is a refusal. */
  yieldTo: (entry: Entry, problem: Problem) => ((later: Entry) => boolean) | undefined;
  onChange: (entries: Entry[]) => void;
  onOutcome: (entry: Entry, outcome: Outcome) => void;
}

/** One user's writes in one workspace. Every step is stored before it counts, so a crash repeats at most a send. */
export class WriteQueue {
  private stored: Entry[] = [];
  private sent: Entry[] = [];
  private lastStep: Promise<unknown> = Promise.resolve();
  private lastReplay: Promise<unknown> = Promise.resolve();
  private closed = false;
  private readonly prefix: string;

  constructor(private readonly world: QueueSurroundings) {
    this.prefix = `${QUEUE_PREFIX}${world.owner}|`;
  }

  /** Reads the stored entries, which another tab may have changed. */
  load(): Promise<void> {
    return this.step(async () => {
      const found = await readUnder<Entry>(this.world.store, this.prefix);
      this.stored = found
        .map(({ value }) => value)
        .filter((entry) => entry.version === ENTRY_VERSION && entry.owner === this.world.owner)
        .sort((a, b) => a.queuedAt - b.queuedAt);
    });
  }

  add(draft: Draft): Promise<void> {
    return this.step(async () => {
      const entry: Entry = {
        ...draft,
        version: ENTRY_VERSION,
        owner: this.world.owner,
        idempotencyKey: this.world.newKey(),
        queuedAt: Math.max(this.world.now(), (this.stored.at(-1)?.queuedAt ?? 0) + 1),
        state: 'waiting',
        attempted: false,
        serverErrors: 0,
      };
      // The screen that made this may not have seen the latest answers yet.
      await this.save(this.sent.reduce((later, sent) => this.follow(later, sent), entry));
    });
  }

  /** Removes an entry if the server can't have acted on it, or if it waits for the user. */
  withdraw(id: string): Promise<Entry | undefined> {
    return this.step(async () => {
      const entry = this.find(id);
      if (!entry || (entry.state === 'waiting' && entry.attempted)) return undefined;
      await this.remove(entry);
      return entry;
    });
  }

  /** Puts a refused or held entry back in its place in the line. */
  release(id: string): Promise<void> {
    return this.step(async () => {
      const entry = this.find(id);
      if (!entry || entry.state === 'waiting') return;
      // After a server error the write may have happened, so its key must stay.
      const unsure = entry.problem !== undefined && isTemporary(entry.problem);
      await this.save({
        ...entry,
        idempotencyKey: unsure ? entry.idempotencyKey : this.world.newKey(),
        attempted: unsure,
        state: 'waiting',
        serverErrors: 0,
        problem: undefined,
      });
    });
  }

  /** Sends what it can, in order. Resolves to false if it had to stop with work left. */
  replay(): Promise<boolean> {
    const run = this.lastReplay.then(async () => {
      if (this.closed || !this.world.isOnline()) return;
      await this.world.alone(async () => {
        await this.load();
        while (await this.sendNext());
      });
    });
    this.lastReplay = run.catch(() => undefined);
    return this.lastReplay.then(() => sendable(this.stored).length === 0);
  }

  /** Stops for good. An answer still on its way is ignored, and that entry is replayed next time. */
  close(): void {
    this.closed = true;
  }

  private async sendNext(): Promise<boolean> {
    const entry = await this.step(async () => {
      const next = this.world.isOnline() ? sendable(this.stored)[0] : undefined;
      return next && this.save({ ...next, attempted: true });
    });
    if (!entry || this.closed) return false;
    let result: unknown;
    try {
      result = await this.world.send(entry);
    } catch (error) {
      const problem = problemOf(error);
      return problem ? this.step(() => this.fail(entry, problem)) : false;
    }
    await this.step(() => this.succeed({ ...entry, state: 'sent', result }));
    return true;
  }

  private async succeed(sent: Entry): Promise<void> {
    for (const later of this.after(sent)) {
      // One that may have arrived must be repeated exactly as it was.
      const changed = later.attempted && later.state === 'waiting' ? later : this.follow(later, sent);
      if (changed !== later) await this.save(changed);
    }
    await this.remove(sent);
    this.sent = [...this.sent, sent].slice(-SENT_ENTRIES_KEPT);
    this.world.onOutcome(sent, { status: 'sent', result: sent.result });
  }

  /** Resolves to whether the replay may go on. */
  private async fail(entry: Entry, problem: Problem): Promise<boolean> {
    const serverErrors = entry.serverErrors + (problem.status === 500 ? 1 : 0);
    if (problem.status === 401 || (isTemporary(problem) && serverErrors < MAX_SERVER_ERRORS)) {
      await this.save({ ...entry, serverErrors });
      return false;
    }
    const holds = problem.status === 409 ? this.world.yieldTo(entry, problem) : undefined;
    if (holds) {
      const held = this.after(entry).filter((later) => later.state === 'waiting' && holds(later));
      for (const later of held) await this.save({ ...later, state: 'held' });
      await this.remove(entry);
    } else {
      await this.save({ ...entry, state: 'refused', problem });
    }
    this.world.onOutcome(entry, { status: holds ? 'conflict' : 'refused', problem });
    return true;
  }

  private follow(later: Entry, sent: Entry): Entry {
    return this.world.rebase(followMerge(later, sent), followMerge(sent, sent));
  }

  private after(entry: Entry): Entry[] {
    return this.stored.filter((other) => other.queuedAt > entry.queuedAt);
  }

  private find(id: string): Entry | undefined {
    return this.stored.find((entry) => entry.id === id);
  }

  private async save(entry: Entry): Promise<Entry> {
    await this.world.store.setItem(this.prefix + entry.id, JSON.stringify(entry));
    this.stored = this.find(entry.id)
      ? this.stored.map((other) => (other.id === entry.id ? entry : other))
      : [...this.stored, entry];
    return entry;
  }

  private async remove(entry: Entry): Promise<void> {
    await this.world.store.multiRemove([this.prefix + entry.id]);
    this.stored = this.stored.filter((other) => other.id !== entry.id);
  }

  /** Runs changes one at a time, and announces each as a whole. */
  private step<Result>(change: () => Promise<Result>): Promise<Result> {
    const run = this.lastStep.then(async () => {
      if (this.closed) throw new Error('The queue is closed.');
      const result = await change();
      if (!this.closed) this.world.onChange([...this.sent, ...this.stored]);
      return result;
    });
    this.lastStep = run.catch(() => undefined);
    return run;
  }
}
