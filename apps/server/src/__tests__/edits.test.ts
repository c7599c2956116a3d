import { randomUUID } from 'node:crypto';
import { HEADERS, LIMITS, type Job, type RouteRequest } from '@hiredeck/contract';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { makePdf } from '../adapters/cv/__tests__/makeCvFiles';
import { only } from '../db/database';
import { candidates } from '../db/schema/candidates';
import { fitDigests } from '../db/schema/fit';
import { MINUTE } from '../platform/clock';
import { newCandidate, newJob, outcomeOf, startTestServer, type Person, type TestServer } from './testServer';

let server: TestServer;
let ada: Person;
let job: Job;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ada = await server.newAdmin();
  job = await newJob(ada);
});
afterAll(() => server.stop());

const change = ({ id }: { id: string }, body: RouteRequest<'changeCandidate'>['body']) =>
  ada.api('changeCandidate', { params: { id }, body });
const activityOf = async (params: { id: string }) => (await ada.api('listActivity', { params })).items;

it('records a new reason for a rejection, and counts the candidate once', async () => {
  const candidate = await newCandidate(ada, job);
  const stage_id = (await ada.api('listStages')).items.find(({ kind }) => kind === 'rejected')!.id;
  for (const rejected_reason of ['Withdrew', 'Salary', 'Salary', undefined]) {
    server.advance(MINUTE);
    await change(candidate, { stage_id, rejected_reason });
  }
  expect(await activityOf(candidate)).toMatchObject([
    { rejected_reason: 'Salary' },
    { rejected_reason: 'Withdrew' },
    { kind: 'applied' },
  ]);
  expect((await ada.api('getCandidate', { params: candidate })).rejected_reason).toBe('Salary');
  expect((await change(candidate, { rejected_reason: 'Location' })).rejected_reason).toBe('Location');
  expect((await ada.api('getDashboard')).candidates).toBe(1);
});

describe('editing a contact', () => {
  const phone = '+447700900123';
  const email = 'sam@example.com';

  it.each([
    ['the phone of someone without an email', { email: null, phone }, {}, { phone }, ['phone']],
    [
      'a taken phone, having no email',
      { phone },
      { email: null, phone: '+447700900999' },
      { phone },
      ['phone'],
    ],
    ['no email, sharing a phone', { phone }, { phone }, { email: null }, ['phone']],
    ['a taken email', { email }, {}, { email }, ['email']],
    ['a shared phone, where the emails differ', { phone }, {}, { phone }, []],
    ['an email, keeping their own phone', {}, { email: null, phone }, { email }, []],
  ])('to %s', async (_, other, own, edit, refused) => {
    await newCandidate(ada, job, other);
    const outcome = await outcomeOf(change(await newCandidate(ada, job, own), edit));
    expect(Object.keys(outcome.fields ?? {})).toEqual(refused);
    expect(outcome.status === 200).toBe(refused.length === 0);
  });
});

it('adopts a repeat’s answer to a question that the job gained since', async () => {
  const first = await newCandidate(ada, job);
  const { questions } = await ada.api('changeJob', {
    params: job,
    body: { questions: [{ text: 'Which tools?' }] },
  });
  await newCandidate(ada, job, {
    email: first.email,
    answers: [{ question_id: questions[0]!.id, text: 'SQL' }],
  });
  const { repeat_id } = (await activityOf(first)).find((item) => item.kind === 'reapplied')!;
  const { answers } = await ada.api('adoptRepeat', { params: first, body: { repeat_id } });
  expect(answers).toMatchObject([{ question: 'Which tools?', text: 'SQL' }]);
});

describe('an upload', () => {
  async function upload(bytes: Uint8Array, key = randomUUID()) {
    const body = new FormData();
    const fields = { job_id: job.id, first_name: 'Sam', last_name: 'Lee', email: 'sam@example.com' };
    for (const [name, value] of Object.entries(fields)) body.set(name, value);
    body.set('cv', new Blob([new Uint8Array(bytes)]), 'cv.pdf');
    const headers = { authorization: `Bearer ${ada.token}`, [HEADERS.idempotencyKey]: key };
    const response = await fetch(`${server.url}/candidates`, { method: 'POST', headers, body });
    return { status: response.status, body: await response.json() };
  }

  it('is repeated under its key only with the same bytes', async () => {
    const key = randomUUID();
    const cv = makePdf('Python');
    const first = await upload(cv, key);
    expect(first.status).toBe(201);
    expect(await upload(cv, key)).toEqual(first);
    expect(await upload(makePdf('Baking'), key)).toMatchObject({ status: 422, body: { code: 'key_reused' } });
  });

  it('is taken at the size limit, and refused one byte over it', async () => {
    const refused = await upload(new Uint8Array(LIMITS.cvBytes + 1));
    expect(refused.status).toBe(413);
    expect(JSON.stringify(refused.body)).toContain('20 MB');
    expect((await ada.api('listCandidates', { query: {} })).total).toBe(0);
    expect((await upload(new Uint8Array(LIMITS.cvBytes))).status).toBe(201);
  });
});

it('rescores every candidate of a job that takes several chunks', async () => {
  const { id } = await newCandidate(ada, job, { cv_text: 'Python' });
  await server.settle();
  const { db } = server.runtime;
  const row = only(await db.select().from(candidates).where(eq(candidates.id, id)));
  const digest = only(await db.select().from(fitDigests).where(eq(fitDigests.candidate_id, id)));
  const ids = Array.from({ length: 520 }, () => randomUUID());
  await db.insert(candidates).values(ids.map((copy) => ({ ...row, id: copy, email: `${copy}@example.com` })));
  await db.insert(fitDigests).values(ids.map((candidate_id) => ({ ...digest, candidate_id })));
  const listPerfect = () => ada.api('listCandidates', { query: { smart: '1', threshold: '100' } });
  expect(await listPerfect()).toMatchObject({ total: 0, hidden_count: 521 });

  await ada.api('changeJob', { params: job, body: { requirements: [{ label: 'Python', weight: 1 }] } });
  await server.settle();
  expect(await listPerfect()).toMatchObject({ total: 521, hidden_count: 0 });
});
