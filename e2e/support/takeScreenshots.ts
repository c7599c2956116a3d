// Saves pictures of the given app routes in the sample workspace: npm run screenshots -- /jobs /candidates
import { SAMPLE_SIGN_IN } from '@hiredeck/contract';
import { chromium } from '@playwright/test';
import { chromiumOptions, PHONE } from './browser';
import { signInAs, storedSession } from './people';
import prepare from './prepare';
import { saveScreenshots } from './screenshots';
import { startLocalServer } from './server';

const routes = process.argv.length > 2 ? process.argv.slice(2) : ['/'];

await prepare();
const browser = await chromium.launch(chromiumOptions());
const server = await startLocalServer();
try {
  const admin = await signInAs(server.url, SAMPLE_SIGN_IN.admin);
  const page = await browser.newPage({ viewport: PHONE, storageState: storedSession(server.url, admin) });
  page.on('pageerror', (error) => console.error(error));
  for (const route of routes) {
    await page.goto(`${server.url}/app${route}`, { waitUntil: 'networkidle' });
    await saveScreenshots(page, route.match(/\w+/g)?.join('-') ?? 'dashboard');
  }
} finally {
  await browser.close();
  await server.close();
}
