import { StartupProblem } from '../platform/startupProblem';
import { createPool, type DatabaseConnection } from './connection';

export async function openPostgres(
  url: string,
  onError: (error: Error) => void,
): Promise<DatabaseConnection> {
  const pool = createPool(
    {
      connectionString: url,
      application_name: 'hiredeck',
      max: 16,
      keepAlive: true,
      connectionTimeoutMillis: 15_000,
      // Compiling a plan takes longer than running any of these queries.
      onConnect: (client) => client.query("SET TIME ZONE 'UTC'; SET jit = off"),
    },
    onError,
  );
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupProblem(
      `Can't connect to PostgreSQL (${message || code}). Check that it is running and that DATABASE_URL is right.`,
    );
  }
  return { pool, kind: 'postgres', close: () => pool.end() };
}
