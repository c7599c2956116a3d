import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { StartupProblem } from '../../platform/startupProblem';

type Release = () => Promise<void>;

/**
 * Keeps other processes out of a folder. The lock is a listening socket, which the system closes when its
 * process dies, so a kill never leaves the folder locked.
 */
export async function lockFolder(folder: string): Promise<Release> {
  const release = await (process.platform === 'win32' ? lockByPipe(folder) : lockBySocketFile(folder));
  if (release) return release;
  throw new StartupProblem(
    `Another Hiredeck process is using ${folder}. Stop it, or set DATA_DIR to a different folder.`,
  );
}

async function lockByPipe(folder: string): Promise<Release | undefined> {
  const id = createHash('sha256')
    .update(await fs.realpath(folder))
    .digest('hex');
  return listen(`\\\\.\\pipe\\hiredeck-${id}`).catch(() => undefined);
}

/** Each contender listens before it looks for others, so two that start together can't both win. */
async function lockBySocketFile(folder: string): Promise<Release | undefined> {
  const locks = path.join(folder, 'locks');
  await fs.mkdir(locks, { recursive: true });
  const own = randomBytes(6).toString('hex');
  // A socket's path holds about 100 characters, so the folder is reached through a short link.
  const link = path.join(os.tmpdir(), `hiredeck-${own}`);
  await fs.symlink(locks, link);
  try {
    const stopListening = await listen(path.join(link, own));
    const release = async (): Promise<void> => {
      await stopListening();
      await fs.rm(path.join(locks, own), { force: true });
    };
    for (const other of (await fs.readdir(locks)).filter((name) => name !== own)) {
      if (await isHeld(path.join(link, other))) {
        await release();
        return undefined;
      }
      await fs.rm(path.join(locks, other), { force: true });
    }
    return release;
  } finally {
    await fs.unlink(link);
  }
}

async function listen(address: string): Promise<Release> {
  const server = net.createServer((socket) => socket.destroy()).listen(address);
  await once(server.unref(), 'listening');
  return () => new Promise((resolve) => server.close(() => resolve()));
}

async function isHeld(address: string): Promise<boolean> {
  const socket = net.connect(address);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    return !['ECONNREFUSED', 'ENOENT'].includes((error as NodeJS.ErrnoException).code ?? '');
  } finally {
    socket.destroy();
  }
}
