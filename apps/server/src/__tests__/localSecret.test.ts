import { HEADERS } from '@hiredeck/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, uniqueEmail, type TestServer } from './testServer';

const SECRET = 'printed-by-phone';
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ LOCAL_SECRET: SECRET });
});
afterAll(() => server.stop());

const signIn = (secret?: string) =>
  fetch(`${server.url}/auth/google`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(secret && { [HEADERS.localSecret]: secret }) },
    body: JSON.stringify({ id_token: uniqueEmail('ada') }),
  });

it.each([undefined, 'a-wrong-secret'])('refuses a local sign-in with the secret %s', async (secret) => {
  const response = await signIn(secret);
  expect(response.status).toBe(403);
  expect(await response.json()).toMatchObject({ code: 'local_secret_needed' });
});

it('signs in whoever holds the local secret', async () => {
  expect(await (await signIn(SECRET)).json()).toHaveProperty('token');
});
