import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

export interface ServerProcess {
  /** The origin, such as `http://localhost:4300`. */
  url: string;
  pid: number | undefined;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export async function spawnServer(entry: string, env: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const child = spawn(process.execPath, [entry], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = new Promise((resolve) => child.once('exit', resolve));

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exited;
  }

  return { url: await readyAddress(child.stdout), pid: child.pid, stop };
}

/** Waits for the line in which a server gives its address. Its other lines are passed on. */
export function readyAddress(output: Readable): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface(output)
      .on('line', (line) => {
        const url = /is ready at (https?:\/\/[^/\s]+)/.exec(line)?.[1];
        if (url) resolve(url);
        else console.log(line);
      })
      .on('close', () => reject(new Error('The server stopped before it was ready.')));
  });
}

/** Local mode on a free loopback port, whatever the developer's shell has configured. */
export function isolatedEnvironment(dataDir: string): NodeJS.ProcessEnv {
  const { PATH, HOME, TMPDIR, SystemRoot } = process.env;
  return { PATH, HOME, TMPDIR, SystemRoot, PORT: '0', DATA_DIR: dataDir };
}
