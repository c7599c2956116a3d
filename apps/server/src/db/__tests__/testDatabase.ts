import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { MIGRATIONS_FOLDER } from '../../platform/paths';
import { openDatabase } from '../open';

export interface TestDatabase {
  url?: string;
  dataDir?: string;
  drop(): Promise<void>;
}

const CACHE = fileURLToPath(new URL('../../../../../node_modules/.cache/hiredeck', import.meta.url));

/** Options for `openDatabase`: a fresh copy of a migrated template, on PostgreSQL if TEST_DATABASE_URL is set. */
export function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl ? createOnPostgres(serverUrl) : createEmbeddedTestDatabase();
}

export async function createEmbeddedTestDatabase(): Promise<TestDatabase & { dataDir: string }> {
  const template = await embeddedTemplate();
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'hiredeck-test-'));
  await fs.cp(template, dataDir, { recursive: true });
  return { dataDir, drop: () => fs.rm(dataDir, { recursive: true, force: true }) };
}

/** The folder of an empty, migrated embedded database, made on first use. */
export async function embeddedTemplate(): Promise<string> {
  const template = path.join(CACHE, templateName());
  if (existsSync(template)) return template;

  const draft = path.join(CACHE, randomUUID());
  try {
    await (await openDatabase({ dataDir: draft })).close();
    await fs.rename(draft, template);
  } catch (error) {
    // Another test process may have finished the same template first.
    if (!existsSync(template)) throw error;
  } finally {
    await fs.rm(draft, { recursive: true, force: true });
  }
  return template;
}

async function createOnPostgres(serverUrl: string): Promise<TestDatabase> {
  const urlOf = (database: string) => Object.assign(new URL(serverUrl), { pathname: `/${database}` }).href;
  const template = templateName();
  const name = `test_${randomUUID().replaceAll('-', '')}`;

  await withClient(serverUrl, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [template]);
    const found = await client.query('select from pg_database where datname = $1', [template]);
    if (found.rowCount === 0) {
      await client.query(`create database ${name}`);
      await (await openDatabase({ url: urlOf(name) })).close();
      await client.query(`alter database ${name} rename to ${template}`);
    }
    await client.query(`create database ${name} template ${template}`);
  });

  return {
    url: urlOf(name),
    drop: () => withClient(serverUrl, (client) => client.query(`drop database ${name} with (force)`)),
  };
}

async function withClient(url: string, work: (client: pg.Client) => Promise<unknown>) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

function templateName() {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER });
  const key = migrations.map(({ hash, folderMillis }) => `${hash} ${folderMillis}`).join();
  return `template_${createHash('sha256').update(key).digest('hex').slice(0, 16)}`;
}
