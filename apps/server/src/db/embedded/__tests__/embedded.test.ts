import { fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { serialize } from 'pg-protocol';
import { StartupProblem } from '../../../platform/startupProblem';
import { createEmbeddedTestDatabase } from '../../__tests__/testDatabase';
import { createPool } from '../../connection';
import { openDatabase } from '../../open';
import { startEngine } from '../engine';
import { lockFolder } from '../folderLock';
import { DatabaseThread } from '../thread';
import { ThreadSocket } from '../threadSocket';
import { runUpkeep } from '../upkeep';

async function freshFolder() {
  const { dataDir, drop } = await createEmbeddedTestDatabase();
  onTestFinished(drop);
  return dataDir;
}

describe.skipIf(process.env.TEST_DATABASE_URL)('the embedded database', () => {
  it('syncs a commit to disk before it answers, and stops if the disk refuses', async () => {
    const engine = await startEngine(path.join(await freshFolder(), 'database'));
    const run = (text: string) => engine.answer(serialize.query(text));
    await run('create table probe (id int)');
    await run('begin; insert into probe values (1)');
    const fsync = vi.spyOn(fs, 'fsyncSync');
    onTestFinished(() => fsync.mockRestore());

    await run('commit');
    expect(fsync).toHaveBeenCalledOnce();

    fsync.mockImplementation(() => {
      throw Object.assign(new Error('full'), { code: 'ENOSPC' });
    });
    await expect(run('insert into probe values (2)')).rejects.toThrow(/stopped.*No space left/);
  });

  it('keeps out a second process, and loses no acknowledged write when the first is killed', async () => {
    const dataDir = await freshFolder();
    const writer = fork(new URL('writeUntilKilled.ts', import.meta.url), [dataDir], {
      execArgv: ['--import', 'tsx'],
    });
    onTestFinished(() => void writer.kill('SIGKILL'));
    let acknowledged = 0;
    await new Promise<void>((resolve) =>
      writer.on('message', (id: number) => (acknowledged = id) === 50 && resolve()),
    );

    await expect(openDatabase({ dataDir })).rejects.toThrow(
      new StartupProblem(
        `Another Hiredeck process is using ${dataDir}. Stop it, or set DATA_DIR to a different folder.`,
      ),
    );
    writer.kill('SIGKILL');
    await once(writer, 'close');

    const database = await openDatabase({ dataDir });
    const { rows } = await database.pool.query('select count(*)::int from probe where id <= $1', [
      acknowledged,
    ]);
    await database.close();
    expect(rows).toEqual([{ count: acknowledged }]);
  });

  it('lets in at most one of several that start together, however long the path', async () => {
    const folder = path.join(await freshFolder(), 'long'.repeat(40));
    const attempts = await Promise.allSettled([1, 2, 3, 4].map(() => lockFolder(folder)));
    const winners = attempts.filter((attempt) => attempt.status === 'fulfilled');
    expect(winners.length).toBeLessThanOrEqual(1);
    await winners[0]?.value();

    const release = await lockFolder(folder);
    await expect(lockFolder(folder)).rejects.toThrow(StartupProblem);
    await release();
  });

  it('starts its thread again after the thread dies', async () => {
    const thread = new DatabaseThread({ folder: path.join(await freshFolder(), 'database') }, vi.fn());
    const pool = createPool({ stream: () => new ThreadSocket(thread), user: 'postgres', max: 1 }, vi.fn());
    await pool.query('create table probe as select 1 as id');

    const removed = new Promise((resolve) => pool.once('remove', resolve));
    await (await thread.start()).terminate();
    await removed;

    expect((await pool.query('select id from probe')).rows).toEqual([{ id: 1 }]);
    await pool.end();
    await thread.stop();
  });

  it('vacuums and analyses the tables that changed, also in memory', async () => {
    const { pool, close } = await openDatabase();
    onTestFinished(close);
    await pool.query('create table busy as select generate_series(1, 5000); create table quiet as select 1');
    await pool.query('select pg_stat_force_next_flush()');

    await runUpkeep(pool);

    const { rows } = await pool.query(
      `select relname, vacuum_count > 0 as vacuumed, analyze_count > 0 as analysed
       from pg_stat_user_tables where relname in ('busy', 'quiet') order by 1`,
    );
    expect(rows).toEqual([
      { relname: 'busy', vacuumed: true, analysed: true },
      { relname: 'quiet', vacuumed: false, analysed: false },
    ]);
  });
});
