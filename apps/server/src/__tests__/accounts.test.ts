import { once } from 'node:events';
import http from 'node:http';
import { routes, SAMPLE_SIGN_IN } from '@hiredeck/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DAY } from '../platform/clock';
import {
  apiOf,
  newJob,
  outcomeOf,
  signInAs,
  startTestServer,
  uniqueEmail,
  type TestServer,
} from './testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const signIn = (id_token: string) => apiOf(server.url)('signIn', { body: { id_token } });

describe('stand-in sign-in', () => {
  // fetch won't send a Host header of the caller's choosing.
  async function statusWith(headers: Record<string, string>) {
    const request = http.request(`${server.url}/auth/google`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
    });
    request.end(JSON.stringify({ id_token: uniqueEmail('eve') }));
    const [response] = (await once(request, 'response')) as [http.IncomingMessage];
    return response.resume().statusCode;
  }

  it.each<[Record<string, string>, number]>([
    [{}, 200],
    [{ origin: 'http://localhost:8081' }, 200],
    [{ host: 'hiring.example' }, 403],
    [{ origin: 'https://hiring.example' }, 403],
    [{ origin: 'null' }, 403],
    [{ 'x-forwarded-for': '203.0.113.7' }, 403],
    [{ forwarded: 'for=203.0.113.7' }, 403],
  ])('with %j answers %i', async (headers, status) => {
    expect(await statusWith(headers)).toBe(status);
  });
});

describe('workspaces', () => {
  it('start empty, with the six default stages', async () => {
    expect((await signIn(uniqueEmail('new'))).member).toBeNull();
    const { api, member } = await server.newAdmin();
    expect(member.role).toBe('admin');
    const kinds = (await api('listStages')).items.map(({ kind }) => kind);
    expect(kinds).toEqual(['open', 'open', 'open', 'open', 'hired', 'rejected']);
    expect((await api('listJobs')).items).toEqual([]);
  });

  it('keep their last admin', async () => {
    const { api, member } = await server.newAdmin();
    const demoted = await outcomeOf(api('changeMemberRole', { params: member, body: { role: 'member' } }));
    const removed = await outcomeOf(api('removeMember', { params: member }));
    expect([demoted.status, removed.status]).toEqual([422, 422]);
    expect((await api('getAccount')).member?.role).toBe('admin');
  });

  it('shut out a removed member at once, and let them be invited back', async () => {
    const admin = await server.newAdmin();
    const bo = await server.newMember(admin);
    const job = await newJob(admin, { manager_ids: [bo.member.id] });
    await admin.api('removeMember', { params: bo.member });
    expect(await outcomeOf(bo.api('listJobs'))).toMatchObject({ status: 403, code: 'not_a_member' });
    expect((await admin.api('getJob', { params: job })).manager_ids).not.toContain(bo.member.id);
    await admin.api('createInvite', { body: { email: bo.email } });
    expect((await (await signInAs(server.url, bo.email)).api('listJobs')).items).toEqual([]);
  });
});

describe('invites', () => {
  it('apply their role to the matching address, in any case', async () => {
    const admin = await server.newAdmin();
    const email = uniqueEmail('bo');
    await admin.api('createInvite', { body: { email: email.toUpperCase(), role: 'admin' } });
    expect((await signIn(email)).member).toMatchObject({ workspace_id: admin.workspace.id, role: 'admin' });
    expect((await admin.api('listInvites')).items).toEqual([]);
  });

  it('let nobody in once revoked or a week old', async () => {
    const { api } = await server.newAdmin();
    const revoked = await api('createInvite', { body: { email: uniqueEmail('bo') } });
    const old = await api('createInvite', { body: { email: uniqueEmail('cy') } });
    await api('revokeInvite', { params: revoked });
    expect((await signIn(revoked.email)).member).toBeNull();
    server.advance(7 * DAY + 1);
    expect((await signIn(old.email)).member).toBeNull();
  });

  it('can be accepted while signed in, after which the account switches between workspaces', async () => {
    const [ada, olu] = [await server.newAdmin(), await server.newAdmin('Olu')];
    const invite = await ada.api('createInvite', { body: { email: olu.email } });
    expect((await olu.api('getAccount')).invites).toMatchObject([{ id: invite.id }]);
    await olu.api('acceptInvite', { params: invite });
    for (const { workspace } of [olu, ada]) {
      await olu.api('switchWorkspace', { params: workspace });
      expect((await olu.api('getAccount')).workspace?.id).toBe(workspace.id);
    }
  });
});

describe('sessions', () => {
  it('are stored without their token', async () => {
    const { token, account } = await server.newAdmin();
    const { rows } = await server.runtime.pool.query('select * from sessions where user_id = $1', [
      account.user.id,
    ]);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('end when revoked from another device, or on signing out', async () => {
    const phone = await server.newAdmin();
    const laptop = await signInAs(server.url, phone.email);
    const other = (await laptop.api('listSessions')).items.find(({ current }) => !current)!;
    await laptop.api('revokeSession', { params: other });
    expect((await outcomeOf(phone.api('getAccount'))).status).toBe(401);
    await laptop.api('signOut');
    expect((await outcomeOf(laptop.api('getAccount'))).status).toBe(401);
  });
});

it('describes every route in OpenAPI', async () => {
  const { paths } = (await (await fetch(`${server.url}/openapi.json`)).json()) as {
    paths: Record<string, Record<string, { operationId?: string }>>;
  };
  const described = Object.values(paths).flatMap((path) => Object.values(path).map((one) => one.operationId));
  expect(described.sort()).toEqual(Object.keys(routes).sort());
});

it('builds one sample workspace, with scored candidates and a manager who sees part of it', async () => {
  const [admin, manager] = await Promise.all([
    signInAs(server.url, SAMPLE_SIGN_IN.admin),
    signInAs(server.url, SAMPLE_SIGN_IN.manager),
  ]);
  await server.settle();
  expect(manager.workspace).toMatchObject({ id: admin.workspace.id, is_sample: true });
  const { candidates } = await admin.api('getDashboard');
  expect(candidates).toBeGreaterThan(120);
  const seen = (await manager.api('getDashboard')).candidates;
  expect(seen).toBeGreaterThan(0);
  expect(seen).toBeLessThan(candidates);
  expect((await admin.api('listCandidates', { query: { smart: '1' } })).items.length).toBeGreaterThan(0);

  const job = (await manager.api('listJobs')).items[0]!;
  expect((await manager.api('listPostings', { params: job })).items).toMatchObject([{ state: 'live' }]);

  const applicant = await manager.api('simulateApplicant');
  await server.settle();
  expect((await manager.api('getCandidate', { params: applicant })).fit_state).toBe('scored');
  expect((await admin.api('getDashboard')).candidates).toBe(candidates + 1);
});
