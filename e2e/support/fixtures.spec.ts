import { expect, test } from './fixtures';

test('a signed-in device opens the tabs, and a new one is asked to sign in', async ({ app, page }) => {
  await app.goto('/');
  await expect(app.getByRole('tab', { name: 'Jobs' })).toBeVisible();

  await page.goto('/');
  await expect(page).toHaveURL(/\/app\/sign-in/);
});

test('a workspace and its members outlast a restart of the server', async ({ server, admin, addMember }) => {
  const colleague = await addMember('Bo Manager', 'member');

  await server.restart();

  const { items } = await colleague.api('listMembers');
  expect(items.map(({ email }) => email).sort()).toEqual([admin.email, colleague.email]);
});

test('an uncaught error on a page is noticed', async ({ app, pageErrors }) => {
  await app.setContent('<script>throw new Error("Probe")</script>');
  await expect.poll(() => pageErrors.length).toBe(1);
  expect(pageErrors.pop()?.message).toBe('Probe');
});
