import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { MIGRATIONS_FOLDER } from '../platform/paths';
import type { DatabaseConnection } from './connection';
import { openEmbedded } from './embedded/openEmbedded';
import { openPostgres } from './openPostgres';

export type { DatabaseConnection };

export interface DatabaseOptions {
  /** A PostgreSQL address. Without it the embedded database is used. */
  url?: string;
  /** Where the embedded database keeps its files. Without it, it stays in memory. */
  dataDir?: string;
  /** Hears of failures that belong to no query, such as a lost connection. */
  onError?: (error: Error) => void;
}

/** Opens the database and brings its schema up to date. */
export async function openDatabase(options: DatabaseOptions = {}): Promise<DatabaseConnection> {
  const { url, dataDir, onError = (): void => undefined } = options;
  const database = await (url ? openPostgres(url, onError) : openEmbedded(dataDir, onError));
  try {
    await applyMigrations(database.pool);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

/** Servers that start together take turns. Ending the connection releases the lock. */
async function applyMigrations(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('hiredeck migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    client.release(true);
  }
}
