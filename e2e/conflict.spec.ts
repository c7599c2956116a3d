import { expect, test } from './support/fixtures';

test('a move made offline yields to a newer one, and "Move anyway" applies it', async ({ app, api }) => {
  const job = await api('createJob', { body: { title: 'Baker' } });
  const { id } = await api('addCandidate', {
    body: { job_id: job.id, first_name: 'Mina', last_name: 'Okafor' },
  });
  const { items: stages } = await api('listStages');
  const stageId = (name) => stages.find((stage) => stage.name === name).id;
  await app.goto(`/app/candidate/${id}`);
  await app.getByRole('button', { name: 'Applied', exact: true }).click();
  await expect(app.getByRole('radio', { name: 'Offer' })).toBeVisible();

  await app.context().setOffline(true);
  await app.getByRole('radio', { name: 'Offer' }).click();
  await expect(app.getByText('Waiting to sync').first()).toBeVisible();
  await api('changeCandidate', { params: { id }, body: { stage_id: stageId('Screening') } });
  await app.context().setOffline(false);

  await expect(app.getByText('Someone else has moved this candidate to Screening.')).toBeVisible();
  await app.getByRole('button', { name: 'Move anyway' }).click();
  await expect
    .poll(async () => (await api('getCandidate', { params: { id } })).stage_id)
    .toBe(stageId('Offer'));
});
