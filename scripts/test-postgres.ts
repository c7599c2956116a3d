// Runs the server's tests on a PostgreSQL of their own. Arguments go to vitest in place of `apps/server`.
import { fail, run } from './lib/commands';
import { startPostgres } from './lib/postgres';

async function main(): Promise<void> {
  const args = process.argv.length > 2 ? process.argv.slice(2) : ['apps/server', '--exclude=**/adapters/**'];
  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stopping.abort());

  // A zone other than UTC shows up any query that depends on the server's.
  const postgres = await startPostgres({ fsync: 'off', timezone: 'Pacific/Auckland' });
  try {
    await run(process.execPath, ['node_modules/vitest/vitest.mjs', 'run', ...args], {
      env: { ...process.env, TEST_DATABASE_URL: postgres.url },
      signal: stopping.signal,
    });
  } finally {
    await postgres.stop();
  }
}

await main().catch(fail);
