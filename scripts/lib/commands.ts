import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP_FOLDER = path.join(ROOT, 'apps/mobile');

class CommandFailure extends Error {}

/** Runs a program in this terminal, and rejects if it fails. */
export async function run(program: string, args: string[], options: SpawnOptions = {}): Promise<void> {
  const child = spawn(program, args, { cwd: ROOT, stdio: 'inherit', ...options });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) throw new CommandFailure(`${[program, ...args].join(' ')} ended with ${signal ?? code}.`);
}

export function runExpo(args: string[], env: NodeJS.ProcessEnv, signal?: AbortSignal): Promise<void> {
  const cli = createRequire(path.join(APP_FOLDER, 'package.json')).resolve('expo/bin/cli');
  return run(process.execPath, [cli, ...args], {
    cwd: APP_FOLDER,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
    signal,
  });
}

/** An export needs no network, and takes no server address or secret from the developer's shell. */
export function exportApp(args: string[]): Promise<void> {
  return runExpo(['export', ...args], {
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_SERVER_URL: undefined,
    EXPO_PUBLIC_LOCAL_SECRET: undefined,
    NODE_ENV: 'production',
  });
}

/** Ends a script. A program that failed has already said why, so it gets no stack trace. */
export function fail(error: unknown): void {
  console.error(error instanceof CommandFailure ? error.message : error);
  process.exitCode = 1;
}
