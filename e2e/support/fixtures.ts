import type { Member } from '@hiredeck/contract';
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import type { Api } from './api';
import { type Person, signInAs, storedSession, uniqueEmail } from './people';
import { type LocalServer, startLocalServer } from './server';

export { expectAccessible } from './accessibility';
export { TABLET } from './browser';
export { type Person, signInAs, uniqueEmail } from './people';
export { saveScreenshots } from './screenshots';
export { expect };

interface Fixtures {
  /** The admin of a new, empty workspace. */
  admin: Person;
  /** The API as `admin`. */
  api: Api;
  /** A blank page signed in as `admin`. Playwright's own `page` is signed out. */
  app: Page;
  /** Invites someone to `admin`'s workspace and signs them in. */
  addMember(name: string, role: Member['role']): Promise<Person>;
  /** A blank page with its own storage, signed in as `person` if one is given. */
  openDevice(person?: Person, options?: BrowserContextOptions): Promise<Page>;
  /** Uncaught errors on any of the test's pages. The test fails unless this ends empty. */
  pageErrors: Error[];
}

export const test = base.extend<Fixtures, { server: LocalServer }>({
  server: [
    async ({}, use) => {
      const server = await startLocalServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  pageErrors: async ({}, use) => {
    const errors: Error[] = [];
    await use(errors);
    expect(
      errors.map((error) => error.stack || error.message),
      'uncaught errors on a page',
    ).toEqual([]);
  },

  context: ({ context, pageErrors }, use) => use(reportErrors(context, pageErrors)),

  admin: async ({ server }, use) => use(await signInAs(server.url, uniqueEmail('Ada Admin'), 'Northwind')),

  api: ({ admin }, use) => use(admin.api),

  addMember: ({ server, api }, use) =>
    use(async (name, role) => {
      const email = uniqueEmail(name);
      await api('createInvite', { body: { email, role } });
      return signInAs(server.url, email);
    }),

  openDevice: async ({ browser, server, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (person, options) => {
      const storageState = person && storedSession(server.url, person);
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      return reportErrors(context, pageErrors).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  app: async ({ admin, openDevice }, use) => use(await openDevice(admin)),
});

function reportErrors(context: BrowserContext, errors: Error[]): BrowserContext {
  return context.on('weberror', (webError) => errors.push(webError.error()));
}
