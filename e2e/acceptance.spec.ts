import type { Locator } from '@playwright/test';
import { expect, expectAccessible, signInAs, test, uniqueEmail } from './support/fixtures';
import { addCandidate, cardOf, cvWith, draftJob, openJob } from './support/hiring';

const DEFAULT_STAGES = ['Applied', 'Screening', 'Interview', 'Offer', 'Hired', 'Rejected'];

test('check 1: a new account names a workspace and gets zeros and six stages', async ({ page, server }) => {
  const email = uniqueEmail('Noor Founder');
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('textbox', { name: 'Workspace name' }).fill('Harbour Bakery');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Create workspace' }).click();

  await expect(page.getByRole('button', { name: '0 Open jobs', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: '0 Candidates', exact: true })).toBeVisible();

  const { api, workspace } = await signInAs(server.url, email);
  expect(workspace.name).toBe('Harbour Bakery');
  expect((await api('listStages')).items.map(({ name }) => name)).toEqual(DEFAULT_STAGES);
});

test('check 2: of two channels, one goes live and the other fails with a retry button', async ({
  app,
  api,
}) => {
  const job = await draftJob(api);
  await app.goto(`/app/job/${job.id}`);
  await app.getByRole('button', { name: 'Publish' }).click();
  const sheet = app.getByRole('dialog', { name: 'Publish this job' });
  await sheet.getByRole('checkbox', { name: 'Careers page' }).uncheck();
  await sheet.getByRole('checkbox', { name: 'JobLantern' }).check();
  await sheet.getByRole('checkbox', { name: 'RoleQuarry' }).check();
  await sheet.getByRole('button', { name: 'Publish' }).click();

  await expect(app.getByText('RoleQuarry refused the job')).toBeVisible();
  await expect(app.getByText('Failed', { exact: true })).toHaveCount(1);
  await expect(app.getByText('Live', { exact: true })).toHaveCount(1);

  const failedAt = async () => {
    const { items } = await api('listPostings', { params: { id: job.id } });
    return Date.parse(items.find(({ state }) => state === 'failed')?.updated_at ?? '');
  };
  const firstFailure = await failedAt();
  await app.getByRole('button', { name: 'Retry' }).click();
  await expect.poll(failedAt).toBeGreaterThan(firstFailure);
});

test('check 7: a move to Offer on one device shows on another without a refresh', async ({
  app,
  api,
  admin,
  openDevice,
}) => {
  await addCandidate(api, await openJob(api), 'Mina Okafor');
  const other = await openDevice(admin);
  await Promise.all([app, other].map((device) => device.goto('/app/candidates')));
  await expect(cardOf(other, 'Mina Okafor').getByText('Applied', { exact: true })).toBeVisible();

  await cardOf(app, 'Mina Okafor').click();
  await app.getByRole('button', { name: 'Applied', exact: true }).click();
  await app.getByRole('radio', { name: 'Offer' }).click();

  await expect(cardOf(other, 'Mina Okafor')).toContainText('Offer');
});

test('check 8: the smart filter at 60 shows the 80, hides the 40 and sets the unscored apart', async ({
  app,
  api,
}) => {
  const job = await openJob(api);
  const added = await Promise.all([
    addCandidate(api, job, 'Mina Okafor', cvWith('Java and Kubernetes')),
    addCandidate(api, job, 'Tomas Berg', cvWith('Terraform')),
    addCandidate(api, job, 'Lena Fischer'),
  ]);
  expect(added.map(({ fit_score }) => fit_score)).toEqual([80, 40, null]);
  await app.goto('/app/candidates');
  await expect(cardOf(app, 'Tomas Berg')).toContainText('Fit 40');

  await app.getByRole('checkbox', { name: 'Smart filter' }).click();

  await expect(app.getByRole('slider')).toHaveValue('60');
  const unscoredHeading = app.getByRole('heading', { name: 'Unscored' });
  await expect(unscoredHeading).toBeVisible();
  await expect(cardOf(app, 'Tomas Berg')).toBeHidden();
  // The list reuses its rows, so only their places on the screen give their order.
  const topOf = async (row: Locator) => (await row.boundingBox())?.y ?? NaN;
  await expect(async () => {
    const headingTop = await topOf(unscoredHeading);
    expect(await topOf(cardOf(app, 'Mina Okafor'))).toBeLessThan(headingTop);
    expect(await topOf(cardOf(app, 'Lena Fischer'))).toBeGreaterThan(headingTop);
  }).toPass({ timeout: 20_000 });
  await expect(cardOf(app, 'Mina Okafor')).toContainText('Fit 80');
});

test('check 11: a note added offline shows as pending, and syncs once back online', async ({ app, api }) => {
  const { id } = await addCandidate(api, await openJob(api), 'Mina Okafor');
  const note = 'Can start in March.';
  const savedNotes = async () => {
    const { items } = await api('listActivity', { params: { id }, query: {} });
    return items.flatMap((item) => (item.kind === 'note' ? [item.body] : []));
  };
  await app.goto(`/app/candidate/${id}`);
  await expect(app.getByRole('heading', { name: 'Mina Okafor' })).toBeVisible();

  await app.context().setOffline(true);
  await app.getByRole('button', { name: 'Add note' }).click();
  await app.getByRole('textbox', { name: 'Note' }).fill(note);
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByRole('dialog')).toBeHidden();
  await expect(app.getByText(note)).toBeVisible();
  await expect(app.getByText('Waiting to sync').first()).toBeVisible();
  expect(await savedNotes()).toEqual([]);

  await app.context().setOffline(false);
  await expect(app.getByText('Waiting to sync')).toHaveCount(0);
  await expect.poll(savedNotes).toEqual([note]);
  await expect(app.getByText(note)).toHaveCount(1);
});
