import path from 'node:path';
import type { Page } from '@playwright/test';
import { ROOT } from '../../scripts/lib/commands';
import { PHONE, TABLET } from './browser';

const LOOKS = [
  { look: 'tablet', size: TABLET, colorScheme: 'light' },
  { look: 'dark', size: PHONE, colorScheme: 'dark' },
  { look: 'light', size: PHONE, colorScheme: 'light' },
] as const;

const SETTLE_MS = 600;

/** Saves the page as it stands on a tablet, a dark phone and a light phone, and leaves it as the last. */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  for (const { look, size, colorScheme } of LOOKS) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    const file = path.join(ROOT, 'e2e/.results/screens', `${name}-${look}.png`);
    await page.screenshot({ path: file, animations: 'disabled' });
    console.log(file);
  }
}
