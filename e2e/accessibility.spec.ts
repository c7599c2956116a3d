import { SAMPLE_SIGN_IN } from '@hiredeck/contract';
import { expect, expectAccessible, signInAs, test } from './support/fixtures';

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme} mode`, () => {
    test("the sample workspace's main screens pass axe", async ({ server, openDevice }) => {
      test.slow();
      const admin = await signInAs(server.url, SAMPLE_SIGN_IN.admin);
      const newest = async () => (await admin.api('listCandidates', { query: {} })).items[0];
      await expect.poll(newest).toBeDefined();
      const candidate = (await newest())!;
      const app = await openDevice(admin, { colorScheme });
      const landmarks = {
        '/': 'Open jobs',
        '/jobs': candidate.job_title,
        [`/job/${candidate.job_id}`]: 'Pipeline',
        [`/job-editor?id=${candidate.job_id}`]: 'Screening questions',
        '/candidates': /^Fit \d+$/,
        '/candidates?smart=1': /^Fit \d+$/,
        [`/candidate/${candidate.id}`]: 'Details',
        '/me': 'Sign out',
      };
      for (const [route, text] of Object.entries(landmarks)) {
        await test.step(route, async () => {
          await app.goto(`/app${route}`);
          await expect(app.getByText(text).first()).toBeVisible();
          await expectAccessible(app);
        });
      }
    });

    test('the careers pages pass axe', async ({ server, openDevice }) => {
      const { workspace } = await signInAs(server.url, SAMPLE_SIGN_IN.admin);
      const visitor = await openDevice(undefined, { colorScheme });
      await visitor.goto(`/careers/${workspace.slug}`);
      await expectAccessible(visitor);

      await visitor.getByRole('listitem').getByRole('link').first().click();
      await expect(visitor.getByRole('button', { name: 'Send application' })).toBeVisible();
      await expectAccessible(visitor);
    });
  });
}
