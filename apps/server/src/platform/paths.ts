import { fileURLToPath } from 'node:url';

// This file sits two folders below apps/server both as source (src/platform) and bundled (dist/bin),
// so the same relative paths hold for both.

/** The entry of the worker thread written in `workers/NAME.worker.ts`. */
export function workerUrl(name: string): URL {
  return new URL(`../workers/${name}.mjs`, import.meta.url);
}

export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url));

export const WEB_APP_FOLDER = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));
