import { execFileSync, type SpawnOptions } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net, { type AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { run } from './commands';

export interface TemporaryPostgres {
  url: string;
  /** Stops it and deletes its data. */
  stop(): Promise<void>;
}

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Starts the installed PostgreSQL on a free loopback port, with an empty folder of its own. */
export async function startPostgres(settings: Record<string, string> = {}): Promise<TemporaryPostgres> {
  const programs = findPrograms();
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hiredeck-postgres-'));
  const password = randomBytes(12).toString('hex');
  fs.writeFileSync(path.join(folder, 'password'), password);
  const owner = unprivilegedOwner();
  if (owner) fs.chownSync(folder, owner.uid, owner.gid);
  const options: SpawnOptions = { ...owner, cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] };
  const call = (program: string, ...args: string[]): Promise<void> =>
    run(path.join(programs, program), ['--pgdata=data', ...args], options);

  const port = await freePort();
  const all = {
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: '',
    max_connections: 300,
    ...settings,
  };
  try {
    await call(
      'initdb',
      '--username=hiredeck',
      '--pwfile=password',
      '--auth=scram-sha-256',
      '--encoding=UTF8',
      '--locale=C.UTF-8',
      '--no-sync',
    );
    const lines = Object.entries(all).map(([name, value]) => `${name} = '${value}'\n`);
    fs.appendFileSync(path.join(folder, 'data/postgresql.conf'), lines.join(''));
    await call('pg_ctl', '--log=log', '--wait', 'start');
  } catch (error) {
    fs.rmSync(folder, { recursive: true, force: true });
    throw error;
  }

  return {
    url: `postgres://hiredeck:${password}@127.0.0.1:${port}/postgres`,
    async stop() {
      await call('pg_ctl', '--mode=immediate', '--wait', 'stop');
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Debian keeps the server's programs off the PATH. */
function findPrograms(): string {
  const versions = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  const folder = [
    ...(process.env.PATH ?? '').split(path.delimiter),
    ...versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((candidate) => fs.existsSync(path.join(candidate, 'initdb')));
  if (!folder) throw new Error('Install PostgreSQL 15 or newer, and put its initdb on the PATH.');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort(): Promise<number> {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
