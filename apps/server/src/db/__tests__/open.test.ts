import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { StartupProblem } from '../../platform/startupProblem';
import { type DatabaseConnection, openDatabase } from '../open';
import { createTestDatabase, type TestDatabase } from './testDatabase';

describe('an open database', () => {
  let options: TestDatabase;
  let database: DatabaseConnection;
  const rowsOf = async (text: string, values?: unknown[]) => (await database.pool.query(text, values)).rows;

  beforeAll(async () => {
    options = await createTestDatabase();
    database = await openDatabase(options);
    await rowsOf('create table probe (id int primary key, body text)');
  });

  afterAll(async () => {
    await database.close();
    await options.drop();
  });

  it('is migrated and works in UTC', async () => {
    expect(await rowsOf(`select similarity('ada', 'ada'), current_setting('TimeZone') as zone`)).toEqual([
      { similarity: 1, zone: 'UTC' },
    ]);
  });

  it('gives each of many concurrent statements its own result, failures among them', async () => {
    const divisors = Array.from({ length: 60 }, (_, index) => index % 4);
    const results = await Promise.all(
      divisors.map((divisor) =>
        rowsOf('select 12 / $1::int as result', [divisor]).then(
          ([row]) => row.result,
          (error) => error.code,
        ),
      ),
    );
    expect(results).toEqual(divisors.map((divisor) => (divisor ? 12 / divisor : '22012')));
  });

  it('carries on inside a transaction after rolling back to a savepoint', async () => {
    const client = await database.pool.connect();
    await client.query('begin; insert into probe values (1); savepoint one');
    await expect(client.query('insert into probe values ($1)', [1])).rejects.toMatchObject({ code: '23505' });
    await client.query('rollback to one');
    await client.query('insert into probe values ($1)', [2]);
    await client.query('commit');
    client.release();
    expect(await rowsOf('select id from probe where id < 3 order by id')).toEqual([{ id: 1 }, { id: 2 }]);
  });

  it('forgets the transaction and prepared statements of a dropped connection', async () => {
    const count = { name: 'count', text: 'select count(*)::int from probe where id = 3' };
    const client = await database.pool.connect();
    await client.query('begin; insert into probe values (3)');
    await client.query(count);
    client.release(true);
    expect((await database.pool.query(count)).rows).toEqual([{ count: 0 }]);
  });

  it('keeps a large text whole across a restart', async () => {
    const body = 'Zoë 履歴書 '.repeat(200_000);
    await rowsOf('insert into probe values (4, $1)', [body]);
    await database.close();
    database = await openDatabase(options);
    const [row] = await rowsOf('select body from probe where id = 4');
    expect(row.body === body).toBe(true);
  });

  it.runIf(process.env.TEST_DATABASE_URL)('reconnects after PostgreSQL drops a busy connection', async () => {
    const client = await database.pool.connect();
    const ended = new Promise((resolve) => client.once('end', resolve));
    await expect(client.query('select pg_terminate_backend(pg_backend_pid())')).rejects.toThrow();
    await ended;
    client.release();
    expect(await rowsOf('select 1 as one')).toEqual([{ one: 1 }]);
  });
});

it('names the setting, and not the password, when PostgreSQL is out of reach', async () => {
  const error = await openDatabase({ url: 'postgres://ada:hunter2@%2Fno%2Fsuch%2Ffolder/db' }).catch(
    (e) => e,
  );
  expect(error).toBeInstanceOf(StartupProblem);
  expect(error.message).toContain('DATABASE_URL');
  expect(error.message).not.toContain('hunter2');
});
