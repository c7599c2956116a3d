import { randomUUID } from 'node:crypto';
import type { Job } from '@hiredeck/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { makeDocx, makeLockedPdf, makePdf, makePrivateUsePdf } from '../adapters/cv/__tests__/makeCvFiles';
import { SECOND } from '../platform/clock';
import {
  apiOf,
  newCandidate,
  newJob,
  outcomeOf,
  startTestServer,
  type Person,
  type TestServer,
} from './testServer';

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

async function settled(params: { id: string }) {
  await server.settle();
  return ada.api('getCandidate', { params });
}
const activityOf = async (params: { id: string }) => (await ada.api('listActivity', { params })).items;

describe('a write sent twice', () => {
  it('happens once under one key, and the key serves no other request', async () => {
    const candidate = await newCandidate(ada, job);
    const send = (body: string) =>
      fetch(`${server.url}/notes`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${ada.token}`,
          'content-type': 'application/json',
          'idempotency-key': 'k',
        },
        body: JSON.stringify({ candidate_id: candidate.id, body }),
      });
    const [first, second] = await Promise.all([send('Call her'), send('Call her')]);
    expect([first.status, second.status]).toEqual([201, 201]);
    expect(await second.json()).toEqual(await first.json());
    expect((await send('Something else')).status).toBe(422);
    expect((await activityOf(candidate)).map(({ kind }) => kind)).toEqual(['note', 'applied']);
  });

  it('keeps the id that the device made', async () => {
    const id = randomUUID();
    expect((await newCandidate(ada, job, { id })).id).toBe(id);
  });
});

describe('duplicates', () => {
  it('attach to the first application, which keeps its CV until the new one is adopted', async () => {
    const first = await newCandidate(ada, job, { email: 'zoe@example.com', cv_text: 'Python' });
    const again = await newCandidate(ada, job, {
      email: ' ZOE@example.com ',
      first_name: 'Z',
      cv_text: 'Python, SQL',
    });
    expect(await settled(again)).toMatchObject({ id: first.id, first_name: 'Zoë', fit_score: 65 });
    const { repeat_id } = (await activityOf(first)).find((item) => item.kind === 'reapplied')!;
    await ada.api('adoptRepeat', { params: first, body: { repeat_id } });
    expect(await settled(first)).toMatchObject({ cv_text: 'Python, SQL', fit_score: 100 });
  });

  it('that arrive together make one candidate', async () => {
    const added = await Promise.all(
      [1, 2, 3].map(() => newCandidate(ada, job, { email: 'zoe@example.com' })),
    );
    expect(new Set(added.map(({ id }) => id)).size).toBe(1);
  });

  it('are linked across jobs by phone, never by a blank field', async () => {
    const other = await newJob(ada);
    const people = [
      await newCandidate(ada, job),
      await newCandidate(ada, other),
      await newCandidate(ada, job, { email: null, phone: '+44 7700 900123' }),
      await newCandidate(ada, other, { email: null, phone: '+447700900123' }),
    ];
    const links = await Promise.all(
      people.map(async (one) => (await settled(one)).linked.map(({ id }) => id)),
    );
    expect(links).toEqual([[], [], [people[3]!.id], [people[2]!.id]]);
  });
});

describe('CV files', () => {
  it('are read from a table, and the typed name stays', async () => {
    const file = await server.fileOf('cv.docx', makeDocx({ text: 'Sam Lee', table: [['Python', 'SQL']] }));
    const candidate = await settled(await newCandidate(ada, job, {}, file));
    expect(candidate).toMatchObject({ first_name: 'Zoë', last_name: "O'Neil", fit_met: ['Python', 'SQL'] });
  });

  it.each([
    ['a password', makeLockedPdf],
    ['private-use characters', makePrivateUsePdf],
  ])('with %s are kept, and unscored with a reason', async (_, make) => {
    const file = await server.fileOf('cv.pdf', await make('Python and SQL'));
    const candidate = await settled(await newCandidate(ada, job, {}, file));
    expect(candidate).toMatchObject({ fit_state: 'unscored', fit_score: null, cv_file: { name: 'cv.pdf' } });
    expect(candidate.fit_reason).toBeTruthy();
  });

  it('are served by a signed link, in ranges too, until it expires', async () => {
    const bytes = makePdf('Python and SQL');
    const { cv_file } = await newCandidate(ada, job, {}, await server.fileOf('cv.pdf', bytes));
    const { url, expires_at } = await ada.api('getFileLink', { params: cv_file! });
    const get = (range?: string, link = url) => fetch(server.url + link, { headers: range ? { range } : {} });
    expect(Buffer.from(await (await get()).arrayBuffer())).toEqual(bytes);
    const part = await get('bytes=1-3');
    expect([part.status, await part.text()]).toEqual([206, 'PDF']);
    expect((await get(`bytes=${bytes.length}-`)).status).toBe(416);
    expect((await get(undefined, `${url}x`)).ok).toBe(false);
    server.setTime(expires_at);
    server.advance(SECOND);
    expect((await get()).ok).toBe(false);
  });
});

describe('scores', () => {
  it('follow the formula, and count answers typed in later', async () => {
    const asking = await newJob(ada, { questions: [{ text: 'Why us?' }, { text: 'Which tools?' }] });
    const candidate = await newCandidate(ada, asking, { cv_text: 'Python and NoSQL' });
    expect((await settled(candidate)).fit_score).toBe(35);
    const list = await ada.api('listCandidates', { query: { smart: '1' } });
    expect(list).toMatchObject({ items: [], hidden_count: 1, would_pass_with_answers: 1 });

    const answers = [{ question_id: asking.questions[1]!.id, text: 'Mostly SQL' }];
    await ada.api('recordAnswers', { params: candidate, body: { answers } });
    expect((await settled(candidate)).fit_score).toBe(85);
    expect((await ada.api('explainScore', { params: candidate })).breakdown).toMatchObject({
      score: 85,
      requirements: [{ points: 35 }, { points: 35 }],
      answers: { answered: 1, asked: 2, points: 15 },
    });
  });

  it('follow a change of requirements, and go when there are none', async () => {
    const candidate = await settled(await newCandidate(ada, job, { cv_text: 'Python' }));
    await ada.api('changeJob', { params: job, body: { requirements: [{ label: 'Python', weight: 2 }] } });
    expect((await settled(candidate)).fit_score).toBe(100);
    await ada.api('changeJob', { params: job, body: { requirements: [] } });
    expect(await settled(candidate)).toMatchObject({ fit_state: 'unscored', fit_score: null });
  });

  it('order the smart list across pages, with the threshold itself passing', async () => {
    for (const cv_text of ['Python', 'Baking', 'Python SQL', 'SQL', undefined, 'Python']) {
      await newCandidate(ada, job, { cv_text });
    }
    await server.settle();
    const query = { job: job.id, smart: '1', threshold: '65', limit: '2' } as const;
    const first = await ada.api('listCandidates', { query });
    const second = await ada.api('listCandidates', { query: { ...query, cursor: first.next_cursor! } });
    const listed = [...first.items, ...second.items];
    expect(listed.map(({ fit_score }) => fit_score)).toEqual([100, 65, 65, 65]);
    expect(new Set(listed.map(({ id }) => id)).size).toBe(4);
    expect(first).toMatchObject({ total: 4, hidden_count: 1, unscored: [{ fit_state: 'unscored' }] });
    expect(second.next_cursor).toBeNull();
  });
});

it.each([
  ["o'neil zoë", 1],
  ['ZOE', 1],
  ['иванова', 1],
  ['07700 900-123', 1],
  ['07700 900-124', 0],
  ['%', 0],
  ['_', 0],
  ['\\', 0],
])('searches for %s as plain text', async (q, total) => {
  await newCandidate(ada, job, { last_name: "O'Neil Иванова", email: null, phone: '+447700900123' });
  expect((await ada.api('listCandidates', { query: { q } })).total).toBe(total);
});

it('refuses a stale move with the current candidate, and records the reason for a rejection', async () => {
  const { id, email, stage_version } = await newCandidate(ada, job);
  const stages = (await ada.api('listStages')).items;
  const move = (index: number, more = {}) =>
    ada.api('changeCandidate', {
      params: { id },
      body: { stage_id: stages[index]!.id, stage_version, ...more },
    });
  const moved = await move(1);
  expect(moved.email).toBe(email);
  expect(await outcomeOf(move(2))).toMatchObject({ status: 409, current: { id, stage_id: stages[1]!.id } });
  await move(5, { stage_version: moved.stage_version, rejected_reason: 'Withdrew' });
  expect((await activityOf({ id }))[0]).toMatchObject({ kind: 'moved', rejected_reason: 'Withdrew' });
  expect((await move(1, { stage_version: undefined })).rejected_reason).toBeNull();
});

it('keeps an open job’s description, and takes no candidates once the job is closed', async () => {
  await ada.api('publishJob', { params: job, body: { channels: ['careers'] } });
  const emptied = await outcomeOf(ada.api('changeJob', { params: job, body: { description: '' } }));
  expect(emptied.fields).toHaveProperty('description');
  await ada.api('closeJob', { params: job });
  expect((await outcomeOf(newCandidate(ada, job))).code).toBe('job_closed');
});

it('charts an application under the viewer’s own date', async () => {
  server.setTime('2027-03-09T21:30:00.000Z');
  await newCandidate(ada, job);
  await ada.api('changeMyProfile', { body: { time_zone: 'Australia/Sydney' } });
  const { applications } = await ada.api('getDashboard');
  expect(applications).toHaveLength(30);
  expect(applications.at(-1)).toEqual({ date: '2027-03-10', count: 1 });
});

it('keeps sessions, candidates and files through a restart, and finishes the scoring', async () => {
  const file = await server.fileOf('cv.pdf', makePdf('Ten years of Python and SQL'));
  const candidate = await newCandidate(ada, job, {}, file);
  await server.restart();
  ada.api = apiOf(server.url, ada.token);
  expect((await settled(candidate)).fit_score).toBe(100);
  const { url } = await ada.api('getFileLink', { params: candidate.cv_file! });
  expect((await fetch(server.url + url)).status).toBe(200);
});
