import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** CHROMIUM_PATH, or Chromium on the PATH, or else the installed Google Chrome. */
export function chromiumOptions(): LaunchOptions {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => path.join(folder, name)))
    .find((file) => existsSync(file));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath;
  return { ...(executablePath ? { executablePath } : { channel: 'chrome' }), args: ['--disable-quic'] };
}
