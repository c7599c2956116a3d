import { SAMPLE_SIGN_IN } from '@hiredeck/contract';
import { expect, signInAs, test } from './support/fixtures';

test('the sample opens in one tap, and a simulated applicant raises its count', async ({ page, server }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Open as hiring manager' }).click();
  const count = page.getByRole('button', { name: /Candidates/ });
  await expect(count).toBeVisible({ timeout: 60_000 });
  const { api } = await signInAs(server.url, SAMPLE_SIGN_IN.manager);
  const { candidates } = await api('getDashboard');
  await expect(count).toContainText(String(candidates));

  await page.getByRole('button', { name: 'Simulate an applicant' }).click();
  await expect(count).toContainText(String(candidates + 1));
});
