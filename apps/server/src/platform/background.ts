import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { holdLock } from '../db/database';
import { SECOND } from './clock';
import { transact, type Transaction } from './context';
import type { Runtime } from './runtime';

/** Work to do as soon as possible after a commit. It may run more than once, so it must be safe to repeat. */
export interface BackgroundJob<Payload extends object = object> {
  name: string;
  /** How many payloads `run` gets at once. */
  batchSize: number;
  /** After this long, a job whose process died is run again. */
  timeoutSeconds?: number;
  run(runtime: Runtime, payloads: Payload[]): Promise<void>;
}

/** Looks for what has come due by the runtime's clock. Every process runs it, so it must claim its rows. */
export interface Sweep {
  name: string;
  everySeconds: number;
  run: (runtime: Runtime) => Promise<void>;
}

/** Queues work inside the caller's transaction. Payloads hold ids, never personal data. */
export async function enqueue<Payload extends object>(
  tx: Transaction,
  job: BackgroundJob<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  await tx.runtime.background.insert(tx.client, job, payloads);
  tx.afterCommit(() => tx.runtime.background.wake(job));
}

function bossDatabase(client: pg.Pool | pg.PoolClient): PgBoss.Db {
  return { executeSql: (text, values) => client.query(text, values) };
}

const WAITING_QUEUES = `select distinct name from pgboss.job where state < 'active' and start_after < now()`;

/** pg-boss stores and retries the jobs. Its own workers poll queue by queue, so these are woken instead. */
export class Background {
  private readonly boss: PgBoss;
  private readonly running = new Map<string, Promise<void>>();
  private readonly wokenAgain = new Set<string>();
  private readonly timers: NodeJS.Timeout[] = [];
  private runtime: Runtime | null = null;

  constructor(
    private readonly pool: pg.Pool,
    private readonly log: Logger,
    private readonly jobs: BackgroundJob[],
    private readonly sweeps: Sweep[],
  ) {
    this.boss = new PgBoss({ db: bossDatabase(pool), schedule: false, maintenanceIntervalSeconds: 10 });
    this.boss.on('error', (err) => log.error({ err }, 'job queue'));
  }

  async start(runtime: Runtime): Promise<void> {
    await this.boss.start();
    await transact(runtime, async ({ db, client }) => {
      await holdLock(db, 'job queues');
      const boss = new PgBoss({ db: bossDatabase(client) });
      const existing = new Set((await boss.getQueues()).map((queue) => queue.name));
      for (const { name } of this.jobs) if (!existing.has(name)) await boss.createQueue(name);
      // Nobody else can hold an embedded database's jobs, so those marked active died with the last process.
      if (!runtime.config.databaseUrl)
        await client.query(`update pgboss.job set state = 'retry' where state = 'active'`);
    });
    this.runtime = runtime;
    const poll: Sweep = { name: 'waiting jobs', everySeconds: 1, run: () => this.wakeWaiting() };
    for (const sweep of [poll, ...this.sweeps]) {
      this.timers.push(setInterval(() => this.sweepNow(sweep), sweep.everySeconds * SECOND));
    }
  }

  async insert(client: pg.PoolClient, job: BackgroundJob, payloads: object[]): Promise<void> {
    const options = {
      name: job.name,
      expireInSeconds: job.timeoutSeconds ?? 60,
      retryLimit: 12,
      retryBackoff: true,
      // pg-boss fetches only jobs that start before now, and the embedded clock counts whole milliseconds.
      startAfter: '-1 second',
    };
    await this.boss.insert(
      payloads.map((data) => ({ ...options, data })),
      { db: bossDatabase(client) },
    );
  }

  wake(job: BackgroundJob): void {
    this.runAlone(job.name, (runtime) => this.drain(runtime, job));
  }

  /** Runs a sweep ahead of its timer, for work that a commit has just made due. */
  sweepNow(sweep: Sweep): void {
    this.runAlone(sweep.name, sweep.run);
  }

  /** Resolves once every sweep has run and no job is left to start. */
  async settle(): Promise<void> {
    await this.idle();
    for (const sweep of this.sweeps) this.sweepNow(sweep);
    await this.wakeWaiting();
    await this.idle();
  }

  async stop(): Promise<void> {
    this.runtime = null;
    this.timers.forEach(clearInterval);
    await this.idle();
    await this.boss.stop({ graceful: false, close: false });
  }

  private async idle(): Promise<void> {
    do {
      await Promise.all(this.running.values());
      await new Promise(setImmediate);
    } while (this.running.size > 0);
  }

  private async wakeWaiting(): Promise<void> {
    const { rows } = await this.pool.query<{ name: string }>(WAITING_QUEUES);
    for (const job of this.jobs) if (rows.some(({ name }) => name === job.name)) this.wake(job);
  }

  /** One run of a name at a time; a call that comes during a run causes one more. */
  private runAlone(name: string, work: (runtime: Runtime) => Promise<void>): void {
    if (!this.runtime) return;
    if (this.running.has(name)) {
      this.wokenAgain.add(name);
      return;
    }
    const run = work(this.runtime)
      .catch((err: unknown) => this.log.error({ err, job: name }, 'background work'))
      .finally(() => {
        this.running.delete(name);
        if (this.wokenAgain.delete(name)) this.runAlone(name, work);
      });
    this.running.set(name, run);
  }

  private async drain(runtime: Runtime, job: BackgroundJob): Promise<void> {
    while (this.runtime) {
      const batch = await this.boss.fetch<object>(job.name, { batchSize: job.batchSize, priority: false });
      if (batch.length > 0) await this.runBatch(runtime, job, batch);
      if (batch.length < job.batchSize) return;
    }
  }

  private async runBatch(runtime: Runtime, job: BackgroundJob, batch: PgBoss.Job[]): Promise<void> {
    const ids = batch.map(({ id }) => id);
    try {
      await job.run(
        runtime,
        batch.map(({ data }) => data),
      );
      await this.boss.deleteJob(job.name, ids);
    } catch (err) {
      if (batch.length === 1) {
        this.log.error({ err, job: job.name }, 'job failed');
        await this.boss.fail(job.name, ids);
        return;
      }
      // One bad payload must not hold back the rest.
      for (const one of batch) await this.runBatch(runtime, job, [one]);
    }
  }
}
