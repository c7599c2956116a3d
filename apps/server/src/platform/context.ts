import type { EventCause } from '@hiredeck/contract';
import { eq } from 'drizzle-orm';
import type pg from 'pg';
import { databaseOn, errorCodeOf, type Database } from '../db/database';
import { workspaces } from '../db/schema/accounts';
import type { MemberRow } from '../db/schema/members';
import { workspaceScope, type Scope } from '../db/scope';
import type { Instant } from './clock';
import { Announcements } from './live';
import type { Runtime } from './runtime';

export interface Unscoped {
  runtime: Runtime;
  db: Database;
  now: Instant;
}

export interface Transaction extends Unscoped {
  client: pg.PoolClient;
  announcements: Announcements;
  afterCommit: (effect: () => unknown) => void;
}

/** What a query is given. */
export type Reading = Unscoped & Scope;

/** What a use case is given: a scope inside an open transaction. No network call is made while it is open. */
export type Writing = Transaction & Scope & { cause: EventCause; batchId?: string };

export type MemberReading = Reading & { member: MemberRow };
export type MemberWriting = Writing & { member: MemberRow };

export function outsideTransaction(runtime: Runtime): Unscoped {
  return { runtime, db: runtime.db, now: runtime.clock() };
}

const DEADLOCK = '40P01';
const ATTEMPTS = 4;

/** Runs `work` in one transaction, again if it loses a deadlock, then tells sockets and workers. */
export async function transact<Result>(
  runtime: Runtime,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await transactOnce(runtime, work);
    } catch (error) {
      if (errorCodeOf(error) !== DEADLOCK || attempt === ATTEMPTS) throw error;
    }
  }
}

async function transactOnce<Result>(
  runtime: Runtime,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const announcements = new Announcements();
  const effects: (() => unknown)[] = [() => runtime.live.announce(announcements)];
  const client = await runtime.pool.connect();
  let result: Result;
  try {
    await client.query('begin');
    result = await work({
      runtime,
      db: databaseOn(client),
      now: runtime.clock(),
      client,
      announcements,
      afterCommit: (effect) => effects.push(effect),
    });
    await client.query('commit');
    client.release();
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
  for (const effect of effects) {
    Promise.resolve()
      .then(effect)
      .catch((err: unknown) => runtime.log.error({ err }, 'after commit'));
  }
  return result;
}

/** The server's own view of a workspace, for background work and public pages. Null once it is deleted. */
export async function asServer<Base extends Unscoped>(
  base: Base,
  workspaceId: string,
): Promise<(Base & Scope) | null> {
  const [workspace] = await base.db.select().from(workspaces).where(eq(workspaces.id, workspaceId));
  return workspace ? { ...base, ...workspaceScope(workspace) } : null;
}

/** One transaction of the server's own in a workspace. Nothing runs if the workspace has been deleted. */
export function writeAsServer<Result>(
  runtime: Runtime,
  workspaceId: string,
  cause: EventCause,
  work: (ctx: Writing) => Promise<Result>,
): Promise<Result | undefined> {
  return transact(runtime, async (tx) => {
    const ctx = await asServer(tx, workspaceId);
    return ctx ? work({ ...ctx, cause }) : undefined;
  });
}
