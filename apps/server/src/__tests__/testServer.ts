import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { ErrorBody, Role, RouteRequest } from '@hiredeck/contract';
import { apiOf } from '../../../../e2e/support/api';
import { signInAs, uniqueEmail, type Person } from '../../../../e2e/support/people';
import { createTestDatabase } from '../db/__tests__/testDatabase';
import { shifted, type Instant } from '../platform/clock';
import { readConfig } from '../platform/config';
import { startServer } from '../server';

export { apiOf, signInAs, uniqueEmail, type Person };

type Settings = Record<string, string>;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a free port and a fresh database, with a clock that moves only when told to. */
export async function startTestServer(settings: Settings = {}) {
  const database = await createTestDatabase();
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'hiredeck-files-'));
  let now: Instant = '2027-03-01T09:00:00.000Z';
  const start = (changes: Settings = {}) =>
    startServer(
      readConfig({
        PORT: '0',
        LOG_LEVEL: 'error',
        HOST: '127.0.0.1',
        DATA_DIR: database.dataDir ?? folder,
        DATABASE_URL: database.url,
        ...settings,
        ...changes,
      }),
      { clock: () => now },
    );
  let running = await start();

  return {
    get url() {
      return running.url;
    },
    get runtime() {
      return running.runtime;
    },
    setTime(instant: Instant) {
      now = instant;
    },
    advance(milliseconds: number) {
      now = shifted(now, milliseconds);
    },
    settle: () => running.runtime.background.settle(),
    /** Starts again on the same data. The address changes, so callers need a new `apiOf`. */
    async restart(changes?: Settings) {
      await running.stop();
      running = await start(changes);
    },
    /** The admin of a new, empty workspace. */
    newAdmin: (name = 'Ada') => signInAs(running.url, uniqueEmail(name), `${name}'s company`),
    async newMember(admin: Person, name = 'Bo', role: Role = 'member') {
      const email = uniqueEmail(name);
      await admin.api('createInvite', { body: { email, role } });
      return signInAs(running.url, email);
    },
    /** Saves bytes as a file to upload, and gives its path. */
    async fileOf(name: string, bytes: Uint8Array) {
      const file = path.join(folder, name);
      await fs.writeFile(file, bytes);
      return file;
    },
    async stop() {
      await running.stop();
      await database.drop();
      await fs.rm(folder, { recursive: true, force: true });
    },
  };
}

/** The status and error body of a call. A call that was not refused has status 200. */
export function outcomeOf(call: Promise<unknown>): Promise<{ status: number } & Partial<ErrorBody>> {
  return call.then(
    () => ({ status: 200 }),
    (error: Error) => {
      const [, status, body] = /answered (\d+): (.*)/s.exec(error.message) ?? [];
      if (!body) throw error;
      return { status: Number(status), ...(JSON.parse(body) as ErrorBody) };
    },
  );
}

/** A draft job that asks for Python and SQL, equally. */
export function newJob(admin: Person, fields: Partial<RouteRequest<'createJob'>['body']> = {}) {
  const body = {
    title: 'Data analyst',
    location: 'Leeds',
    description: 'Turn our delivery data into reports that the depot teams use every morning.',
    requirements: ['Python', 'SQL'].map((label) => ({ label, weight: 1 })),
    ...fields,
  };
  return admin.api('createJob', { body });
}

export function newCandidate(
  { api }: Person,
  job: { id: string },
  fields: Partial<RouteRequest<'addCandidate'>['body']> = {},
  file?: string,
) {
  const body = {
    job_id: job.id,
    first_name: 'Zoë',
    last_name: "O'Neil",
    email: uniqueEmail('zoe'),
    ...fields,
  };
  return api('addCandidate', { body }, file);
}
