import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startLoopbackIssuer } from '../adapters/sign-in/__tests__/loopbackIssuer';
import { readConfig } from '../platform/config';
import { apiOf, outcomeOf, startTestServer, type TestServer } from './testServer';

it.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ DATABASE_URL: 'mysql://localhost/hiring' }, 'DATABASE_URL'],
  [{ PUBLIC_URL: 'https://hiring.example/path' }, 'PUBLIC_URL'],
  [{ PUBLIC_URL: 'https://hiring.example' }, 'GOOGLE_WEB_CLIENT_ID'],
  [{ HOST: '0.0.0.0' }, 'local mode lets anyone sign in'],
])('refuses the settings %j and names the cause', (settings, cause) => {
  expect(() => readConfig(settings)).toThrow(cause);
});

describe('a live server', () => {
  let issuer: Awaited<ReturnType<typeof startLoopbackIssuer>>;
  let server: TestServer;
  beforeAll(async () => {
    issuer = await startLoopbackIssuer();
    server = await startTestServer({ ...issuer.env, PUBLIC_URL: 'https://hiring.example' });
  });
  afterAll(() => Promise.all([server.stop(), issuer.stop()]));

  const signIn = (id_token: string) => apiOf(server.url)('signIn', { body: { id_token } });
  const signInWith = async (claims: Record<string, unknown>) => signIn(await issuer.idToken(claims));

  it('has no stand-ins', async () => {
    const info = await apiOf(server.url)('getServerInfo');
    expect(info).toMatchObject({ mode: 'production', services: { mail: 'off', sms: 'off' } });
    expect((await outcomeOf(signIn('zoe@example.com'))).status).toBe(401);
  });

  it('refuses a token made for another app', async () => {
    expect((await outcomeOf(signInWith({ aud: 'other.apps.example' }))).status).toBe(401);
  });

  it('knows an account by its subject, whatever its address becomes', async () => {
    const { token } = await signInWith({ sub: 'a', email: 'ada@example.com' });
    const { member } = await apiOf(server.url, token)('foundWorkspace', { body: { name: 'Acme' } });
    expect((await signInWith({ sub: 'a', email: 'ada.king@example.com' })).member?.id).toBe(member.id);
    expect((await signInWith({ sub: 'b', email: 'ada@example.com' })).member).toBeNull();
  });

  it('keeps an invite from an address that is not verified', async () => {
    const admin = apiOf(server.url, (await signInWith({ sub: 'c' })).token);
    await admin('foundWorkspace', { body: { name: 'Borealis' } });
    const { email } = await admin('createInvite', { body: { email: 'bo@example.com' } });
    await outcomeOf(signInWith({ sub: 'd', email, email_verified: false }));
    expect((await admin('listMembers')).total).toBe(1);
    expect((await signInWith({ sub: 'd', email })).member).toMatchObject({ role: 'member' });
  });

  it('limits sign-up to the operator’s domains', async () => {
    await server.restart({ SIGN_UP_DOMAINS: 'acme.example' });
    const found = async (email: string) => {
      const { token } = await signInWith({ sub: email, email });
      return apiOf(server.url, token)('foundWorkspace', { body: { name: 'New' } });
    };
    expect((await outcomeOf(found('eve@other.example'))).status).toBe(403);
    expect((await outcomeOf(found('eve@acme.example'))).status).toBe(200);
  });

  it('names a busy port', async () => {
    const other = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => void other.close());
    await once(other, 'listening');
    const { port } = other.address() as AddressInfo;
    await expect(server.restart({ PORT: String(port) })).rejects.toThrow(`Port ${port} is already in use`);
  });

  it('keeps its database from being opened in local mode', async () => {
    await expect(server.restart({ PUBLIC_URL: '' })).rejects.toThrow('belongs to a live server');
  });
});
