import { expect, expectAccessible, signInAs, test, uniqueEmail } from './support/fixtures';

test('an admin invites someone, who joins on signing in, and then removes them', async ({
  app,
  admin,
  server,
}) => {
  const email = uniqueEmail('Bo Berg');
  await app.goto('/app/members');
  await app.getByRole('button', { name: 'Invite someone' }).click();
  await app.getByRole('textbox', { name: 'Email address' }).fill(email);
  await app.getByRole('button', { name: 'Invite', exact: true }).click();
  await expect(app.getByRole('button', { name: email })).toContainText('Revoke');

  const bo = await signInAs(server.url, email);
  expect(bo.member).toMatchObject({ workspace_id: admin.workspace.id, role: 'member' });
  await expect(app.getByRole('button', { name: 'Bo Berg' })).toBeVisible();
  await expectAccessible(app);

  await app.getByRole('button', { name: 'Bo Berg' }).click();
  await app.getByRole('button', { name: 'Remove from the workspace' }).click();
  await app.getByRole('dialog', { name: 'Remove Bo Berg?' }).getByRole('button', { name: 'Remove' }).click();
  await expect(app.getByRole('button', { name: email })).toHaveCount(0);
  await expect(bo.api('listJobs')).rejects.toThrow('403');
});

test('an admin edits the rejection reasons', async ({ app, api }) => {
  await app.goto('/app/workspace-settings');
  await app.getByRole('textbox', { name: 'Rejection reasons' }).fill('Too far away\n\n Withdrew \nWithdrew');
  await app.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(async () => (await api('getAccount')).workspace?.rejection_reasons)
    .toEqual(['Too far away', 'Withdrew']);
});
