import { afterAll, beforeAll, expect, it } from 'vitest';
import { newJob, outcomeOf, startTestServer } from '../../../__tests__/testServer';
import { makePdf } from '../../../adapters/cv/__tests__/makeCvFiles';

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await server.newAdmin();
}, 120_000);
afterAll(() => server.stop());

async function publish({ id }, channels) {
  await admin.api('publishJob', { params: { id }, body: { channels } });
  await server.settle();
  return (await admin.api('listPostings', { params: { id } })).items;
}

function apply(url, fields, cv?) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.set(name, value);
  if (cv) body.set('cv', new Blob([cv]), 'cv.pdf');
  return fetch(url, { method: 'POST', body });
}

it('acceptance check 2: posts to each channel on its own, and closing removes them', async () => {
  const job = await newJob(admin);
  const postings = await publish(job, ['joblantern', 'rolequarry']);
  expect(postings).toMatchObject([{ state: 'live' }, { state: 'failed' }]);
  await admin.api('closeJob', { params: { id: job.id } });
  const { items } = await admin.api('listPostings', { params: { id: job.id } });
  expect(items).toMatchObject([{ state: 'removed' }, { state: 'removed' }]);
  expect((await fetch(postings[0].url)).status).toBe(410);
});

it('refuses to publish a short description', async () => {
  const job = await newJob(admin, { description: 'Too short.' });
  expect(await outcomeOf(publish(job, ['careers']))).toMatchObject({ code: 'description_too_short' });
});

it('case 5: keeps the CV and answers across a form error, and answers a repeat alike', async () => {
  const job = await newJob(admin, { questions: [{ text: 'Which tools do you use?' }] });
  const [{ url }] = await publish(job, ['joblantern']);
  const typed = { first_name: '', email: 'zoe@example.com', [`answer_${job.questions[0].id}`]: 'SQL & more' };
  const page = await (
    await apply(url, typed, makePdf('Analyst with six years of Python at a depot.'))
  ).text();
  expect(page).toContain('SQL &amp; more');

  const corrected = { ...typed, first_name: 'Zoë', kept_cv: /name="kept_cv" value="([^"]+)"/.exec(page)[1] };
  const first = await (await apply(url, corrected)).text();
  expect(first).toContain('Application sent');
  expect(await (await apply(url, corrected)).text()).toBe(first);

  await server.settle();
  const { items } = await admin.api('listCandidates', { query: { job: job.id } });
  expect(items).toHaveLength(1);
  expect(await admin.api('getCandidate', { params: { id: items[0].id } })).toMatchObject({
    source: 'joblantern',
    fit_score: 100,
    cv_file: { name: 'cv.pdf' },
  });
}, 60_000);
