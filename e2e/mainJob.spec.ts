import type { Page } from '@playwright/test';
import { makePdf } from '../apps/server/src/adapters/cv/__tests__/makeCvFiles';
import { expect, test } from './support/fixtures';
import { cardOf, cvWith, DESCRIPTION } from './support/hiring';

const REASON = 'Not enough experience';

async function addRequirement(editor: Page, number: number, label: string, terms: string, weight: number) {
  await editor.getByRole('button', { name: 'Add requirement' }).click();
  await editor.getByRole('textbox', { name: `Requirement ${number}` }).fill(label);
  await editor.getByRole('textbox', { name: 'Terms' }).last().fill(terms);
  await editor
    .getByRole('radio', { name: String(weight), exact: true })
    .last()
    .click();
}

test('a job goes from the editor to a scored applicant, and outlasts a restart', async ({
  app,
  admin,
  openDevice,
  server,
}) => {
  const watcher = await openDevice(admin);
  await watcher.goto('/app/candidates');
  await expect(watcher.getByText('No candidates yet')).toBeVisible();

  await test.step('write the job', async () => {
    await app.goto('/app/jobs');
    await app.getByRole('button', { name: 'New job' }).first().click();
    await app.getByRole('textbox', { name: 'Title' }).fill('Backend engineer');
    await app.getByRole('textbox', { name: 'Description' }).fill(DESCRIPTION);
    await addRequirement(app, 1, 'A JVM language', 'Kotlin, Java', 3);
    await addRequirement(app, 2, 'Containers', 'Kubernetes', 1);
    await addRequirement(app, 3, 'Streaming', 'Kafka', 3);
    await app.getByRole('button', { name: 'Save draft' }).click();
  });

  const careersLink = await test.step('publish it', async () => {
    await app.getByRole('button', { name: 'Publish' }).click();
    await app.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();
    const opening = app.context().waitForEvent('page');
    await app.getByRole('button', { name: 'Open link' }).click();
    const careers = await opening;
    await careers.waitForURL(/\/careers\//);
    return careers.url();
  });

  await test.step('apply with a PDF and without JavaScript', async () => {
    const applicant = await openDevice(undefined, { javaScriptEnabled: false });
    await applicant.goto(careersLink);
    await applicant.getByLabel('First name').fill('Mina');
    await applicant.getByLabel('Last name').fill('Okafor');
    await applicant.getByLabel('Email').fill('mina@okafor.example');
    const buffer = makePdf(cvWith('Java and Kubernetes'));
    await applicant.getByLabel('CV').setInputFiles({ name: 'mina.pdf', mimeType: 'application/pdf', buffer });
    await applicant.getByRole('button', { name: 'Send application' }).click();
    await expect(applicant.getByRole('heading', { level: 1 })).toHaveText('Application sent');
  });

  await test.step('see the score in the open list, and reject', async () => {
    // Four sevenths of the requirements' 70 points, and 30 for a job without questions.
    await expect(cardOf(watcher, 'Mina Okafor')).toContainText('Fit 70');
    await cardOf(watcher, 'Mina Okafor').click();
    await watcher.getByRole('button', { name: 'Reject', exact: true }).click();
    await watcher.getByRole('radio', { name: REASON }).click();
    await expect(watcher.getByText(`Reason: ${REASON}`)).toBeVisible();
    await expect
      .poll(async () => (await admin.api('listCandidates', { query: {} })).items[0]?.rejected_reason)
      .toBe(REASON);
  });

  await test.step('restart, and look from a device with nothing cached', async () => {
    await server.restart();
    const fresh = await openDevice(admin);
    await fresh.goto(watcher.url());
    await expect(fresh.getByRole('heading', { name: 'Mina Okafor' })).toBeVisible();
    await expect(fresh.getByText('Fit 70').first()).toBeVisible();
    await expect(fresh.getByText(`Reason: ${REASON}`)).toBeVisible();
    await expect(fresh.getByText('mina.pdf')).toBeVisible();

    await fresh.goto('/app/jobs');
    await expect(cardOf(fresh, 'Backend engineer')).toContainText('1 applicant');
    await fresh.goto(careersLink);
    await expect(fresh.getByRole('heading', { name: 'Backend engineer' })).toBeVisible();
  });
});
