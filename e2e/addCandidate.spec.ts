import { makePdf } from '../apps/server/src/adapters/cv/__tests__/makeCvFiles';
import { TABLET } from './support/browser';
import { expect, test } from './support/fixtures';
import { cardOf, cvWith, openJob } from './support/hiring';

test('Add candidate takes a CV, and on a tablet they open beside the list', async ({ app, api }) => {
  const job = await openJob(api);
  await app.setViewportSize(TABLET);
  await app.goto(`/app/add-candidate?job=${job.id}`);
  await app.getByRole('textbox', { name: 'First name' }).fill('Zoë');
  await app.getByRole('textbox', { name: 'Last name' }).fill("O'Neil");
  const chooser = app.waitForEvent('filechooser');
  await app.getByRole('button', { name: 'Attach a CV' }).click();
  const buffer = makePdf(cvWith('Java and Kubernetes'));
  await (await chooser).setFiles({ name: 'zoe.pdf', mimeType: 'application/pdf', buffer });
  await expect(app.getByText('zoe.pdf')).toBeVisible();
  await app.getByRole('button', { name: 'Add candidate' }).click();

  await expect(cardOf(app, "Zoë O'Neil")).toContainText('Fit 80', { timeout: 60_000 });
  await cardOf(app, "Zoë O'Neil").click();
  await expect(app.getByText('Why this score')).toBeVisible();
  await expect(app.getByRole('checkbox', { name: 'Smart filter' })).toBeVisible();
});
