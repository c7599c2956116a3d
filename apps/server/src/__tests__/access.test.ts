import { routes, type RouteName, type RouteRequest } from '@hiredeck/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { makePdf } from '../adapters/cv/__tests__/makeCvFiles';
import {
  apiOf,
  newCandidate,
  newJob,
  outcomeOf,
  signInAs,
  startTestServer,
  uniqueEmail,
  type TestServer,
} from './testServer';

const SECRET = 'Quillfeather';

let server: TestServer;
let world: Awaited<ReturnType<typeof buildWorld>>;

async function buildWorld() {
  const admin = await server.newAdmin();
  const manager = await server.newMember(admin, 'Cy');
  const outsider = await server.newAdmin('Olu');
  await newJob(admin, { manager_ids: [manager.member.id] });
  const job = await newJob(admin, { title: `${SECRET} analyst`, questions: [{ text: 'Why us?' }] });
  await admin.api('publishJob', { params: job, body: { channels: ['careers'] } });
  const cv = await server.fileOf('cv.pdf', makePdf('Ten years of Python and SQL in logistics.'));
  const person = { first_name: SECRET, email: uniqueEmail('zoe'), tags: [SECRET] };
  const candidate = await newCandidate(admin, job, person, cv);
  await newCandidate(admin, job, { ...person, cv_text: 'Python' });
  const invite = await admin.api('createInvite', { body: { email: uniqueEmail(SECRET) } });
  await server.settle();
  const activity = await admin.api('listActivity', { params: candidate });
  const repeat = activity.items.find((item) => item.kind === 'reapplied')!;
  const session = (await admin.api('listSessions')).items[0]!;
  return { admin, manager, outsider, job, candidate, invite, repeat, session };
}

beforeAll(async () => {
  server = await startTestServer();
  world = await buildWorld();
});
afterAll(() => server.stop());

/** The statuses for a stranger, another workspace's admin, and a manager who isn't on the job. */
type Statuses = [number, number, number];
const ANYONE: Statuses = [200, 200, 200];
const OWN_DATA: Statuses = [401, 200, 200];
const OWN_DATA_OF_ADMINS: Statuses = [401, 200, 403];
const HIDDEN: Statuses = [401, 404, 404];
const HIDDEN_AND_FOR_ADMINS: Statuses = [401, 404, 403];

const job = () => ({ params: { id: world.job.id } });
const candidate = () => ({ params: { id: world.candidate.id } });
const invite = () => ({ params: { id: world.invite.id } });
const admin = () => ({ params: { id: world.admin.member.id } });

const RULES: { [Name in RouteName]: [Statuses, (() => RouteRequest<Name>)?] } = {
  checkHealth: [ANYONE],
  getServerInfo: [ANYONE],
  signIn: [ANYONE, () => ({ body: { id_token: uniqueEmail('new') } })],
  signOut: [OWN_DATA],
  listSessions: [OWN_DATA],
  revokeSession: [HIDDEN, () => ({ params: { id: world.session.id } })],
  getAccount: [OWN_DATA],
  foundWorkspace: [OWN_DATA, () => ({ body: { name: 'Side project' } })],
  switchWorkspace: [[401, 404, 200], () => ({ params: { id: world.admin.workspace.id } })],
  acceptInvite: [HIDDEN, invite],
  changeWorkspace: [OWN_DATA_OF_ADMINS, () => ({ body: { name: 'Renamed' } })],
  listMembers: [OWN_DATA],
  changeMyProfile: [OWN_DATA, () => ({ body: { name: 'Renamed' } })],
  changeMemberRole: [HIDDEN_AND_FOR_ADMINS, () => ({ ...admin(), body: { role: 'member' } })],
  removeMember: [HIDDEN_AND_FOR_ADMINS, admin],
  listInvites: [OWN_DATA_OF_ADMINS],
  createInvite: [OWN_DATA_OF_ADMINS, () => ({ body: { email: uniqueEmail('new') } })],
  revokeInvite: [HIDDEN_AND_FOR_ADMINS, invite],
  listStages: [OWN_DATA],
  listTags: [OWN_DATA],
  listJobs: [OWN_DATA],
  getJob: [HIDDEN, job],
  createJob: [OWN_DATA_OF_ADMINS, () => ({ body: { title: 'Driver' } })],
  changeJob: [HIDDEN_AND_FOR_ADMINS, () => ({ ...job(), body: { title: 'Renamed' } })],
  suggestJobRequirements: [OWN_DATA_OF_ADMINS, () => ({ body: { title: 'Analyst', description: 'SQL' } })],
  listChannels: [OWN_DATA_OF_ADMINS],
  listPostings: [HIDDEN, job],
  publishJob: [HIDDEN_AND_FOR_ADMINS, () => ({ ...job(), body: { channels: ['careers'] } })],
  closeJob: [HIDDEN_AND_FOR_ADMINS, job],
  listCandidates: [OWN_DATA, () => ({ query: { job: world.job.id, smart: '1', threshold: '0' } })],
  addCandidate: [HIDDEN, () => ({ body: { job_id: world.job.id, ...contact() } })],
  getCandidate: [HIDDEN, candidate],
  changeCandidate: [HIDDEN, () => ({ ...candidate(), body: { first_name: 'Renamed' } })],
  replaceCv: [HIDDEN, () => ({ ...candidate(), body: { cv_text: 'Nothing' } })],
  recordAnswers: [HIDDEN, () => ({ ...candidate(), body: { answers: [] } })],
  adoptRepeat: [HIDDEN, () => ({ ...candidate(), body: { repeat_id: world.repeat.repeat_id } })],
  explainScore: [HIDDEN, candidate],
  listActivity: [HIDDEN, candidate],
  addNote: [HIDDEN, () => ({ body: { candidate_id: world.candidate.id, body: 'Hello' } })],
  getFileLink: [HIDDEN, () => ({ params: { id: world.candidate.cv_file!.id } })],
  getDashboard: [OWN_DATA],
  simulateApplicant: [[401, 403, 403]],
};

function contact() {
  return { first_name: 'Sam', last_name: 'Lee', email: uniqueEmail('sam') };
}

/** A session for each call, since some routes end theirs or change its workspace. */
async function freshSession({ email, workspace }: typeof world.admin) {
  const { api } = await signInAs(server.url, email);
  await api('switchWorkspace', { params: workspace });
  return api;
}

describe('every route of the contract', () => {
  it('has a stated rule', () => {
    expect(Object.keys(RULES).sort()).toEqual(Object.keys(routes).sort());
  });

  it.each(Object.keys(routes) as RouteName[])('%s keeps to its rule and reveals nothing', async (name) => {
    const [expected, request] = RULES[name];
    const callers = [
      apiOf(server.url),
      await freshSession(world.outsider),
      await freshSession(world.manager),
    ];
    const statuses = [];
    for (const api of callers) {
      const call = api(name, request?.());
      statuses.push((await outcomeOf(call)).status);
      const answer = JSON.stringify(await call.catch(String)).toLowerCase();
      for (const hidden of [SECRET.toLowerCase(), world.candidate.id]) expect(answer).not.toContain(hidden);
    }
    expect(statuses).toEqual(expected);
  });
});

it('refuses a workspace header that names somebody else’s workspace', async () => {
  const headers = {
    authorization: `Bearer ${world.outsider.token}`,
    'x-workspace-id': world.admin.workspace.id,
  };
  const response = await fetch(`${server.url}/candidates`, { headers });
  expect([response.status, await response.json()]).toMatchObject([403, { code: 'not_a_member' }]);
});

it('counts only what a manager can see, and more once they are put on the job', async () => {
  const { admin, job, candidate } = world;
  const manager = await server.newMember(admin, 'Di');
  expect(await manager.api('getDashboard')).toMatchObject({ open_jobs: 0, candidates: 0 });
  await admin.api('changeJob', { params: job, body: { manager_ids: [manager.member.id] } });
  expect(await manager.api('getDashboard')).toMatchObject({ open_jobs: 1, candidates: 1 });
  expect(await manager.api('getCandidate', { params: candidate })).toMatchObject({ first_name: SECRET });
});
