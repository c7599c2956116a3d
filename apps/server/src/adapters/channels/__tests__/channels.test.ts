import { describe, expect, it, onTestFinished } from 'vitest';
import { createChannelDirectory } from '../directory';
import { createMastodonChannel } from '../mastodon';
import { readChannelSettings } from '../settings';
import { FAILING_STAND_IN_ID, STAND_IN_CHANNELS } from '../standIns';
import { createWebhookChannel } from '../webhook';
import { startLoopbackMastodon } from './loopbackMastodon';
import { startLoopbackWebhook } from './loopbackWebhook';
import { advert, publication } from './sampleAdvert';

async function open(starting) {
  const server = await starting;
  onTestFinished(() => server.stop());
  const directory = createChannelDirectory(
    readChannelSettings({ JOB_CHANNELS: JSON.stringify([server.entry]) }),
  );
  return { server, directory, channel: directory.channelsOf('acme')[0] };
}

describe.each([
  ['webhook', startLoopbackWebhook, createWebhookChannel],
  ['mastodon', startLoopbackMastodon, createMastodonChannel],
])('%s', (_type, start, create) => {
  it('belongs to the named workspace alone', async () => {
    const { directory } = await open(start());
    expect(directory.channelsOf('acme')).toMatchObject([{ simulated: false }]);
    expect(directory.channelsOf('acme-2')).toEqual([]);
  });

  it.each([
    [{ status: 401 }, 'check its credentials', { temporary: false }],
    [{ status: 400 }, 'refused the request (HTTP 400)', { temporary: false }],
    [{ status: 307, headers: { location: '/jobs' } }, 'has moved', { temporary: false }],
    [
      { status: 429, headers: { 'retry-after': '30' } },
      'too many',
      { temporary: true, retryAfterSeconds: 30 },
    ],
    [{ status: 503 }, 'unavailable for now', { temporary: true }],
  ])('explains %j', async (answer, reason, failure) => {
    const { server, channel } = await open(start());
    server.interrupt(answer);
    await expect(channel.post(publication)).rejects.toMatchObject({
      ...failure,
      message: expect.stringContaining(reason),
    });
    expect(server.requests).toHaveLength(1);
  });

  it('gives up on a server that stays silent', async () => {
    const { server } = await open(start());
    server.interrupt('silence');
    await expect(create(server.entry, 50).post(publication)).rejects.toMatchObject({ temporary: true });
  });

  it.each(['127.0.0.1', 'localhost'])(
    'sends nothing to %s unless internal addresses are allowed',
    async (host) => {
      const { server } = await open(start());
      const channel = create({
        ...server.entry,
        url: server.entry.url.replace('127.0.0.1', host),
        allow_internal: false,
      });
      await expect(channel.post(publication)).rejects.toThrow('has an internal address');
      expect(server.requests).toEqual([]);
    },
  );
});

describe('webhook alone', () => {
  it('signs each delivery, and keeps its id across retries', async () => {
    const { server, channel } = await open(startLoopbackWebhook());
    const { externalId } = await channel.post(publication);
    await channel.post(publication);
    await channel.remove(publication, externalId);
    const job = { company: 'Müller & Co', employment_type: 'contract', url: advert.url };
    expect(server.deliveries).toMatchObject([
      { id: externalId, type: 'job.published', data: { posting_id: 'posting-1', job } },
      { id: externalId, type: 'job.published' },
      { id: expect.not.stringContaining(externalId), type: 'job.removed', data: { posting_id: 'posting-1' } },
    ]);
  });

  it('sends nothing more after a 410', async () => {
    const { server, channel } = await open(startLoopbackWebhook());
    server.interrupt({ status: 410 });
    await expect(channel.post(publication)).rejects.toThrow('no longer takes jobs');
    await expect(channel.post(publication)).rejects.toThrow('no longer takes jobs');
    await channel.remove(publication, null);
    expect(server.requests).toHaveLength(1);
  });
});

describe('mastodon alone', () => {
  it('posts once and removes once, however often asked', async () => {
    const { server, channel } = await open(startLoopbackMastodon());
    const live = await channel.post(publication);
    expect(await channel.post(publication)).toEqual(live);
    expect(server.statuses()).toMatchObject([
      {
        key: 'posting-1',
        url: live.url,
        text: `Müller & Co is hiring: C++ Engineer\nAustin, TX · Contract\n\n${advert.url}`,
      },
    ]);
    await channel.remove(publication, live.externalId);
    await channel.remove(publication, live.externalId);
    expect(server.statuses()).toEqual([]);
  });

  it('removes a post that was never confirmed, and no other', async () => {
    const { server, channel } = await open(startLoopbackMastodon());
    await channel.post(publication);
    await channel.post({ key: 'posting-2', job: { ...advert, url: `${advert.url}-GB` } });
    await channel.remove(publication, null);
    expect(server.statuses()).toMatchObject([{ key: 'posting-2' }]);
  });

  it("fits the server's own length limit", async () => {
    const { server, channel } = await open(startLoopbackMastodon('acme', 50));
    await channel.post(publication);
    expect(server.statuses()).toMatchObject([{ text: `Müller & Co is hiring: C…\n\n${advert.url}` }]);
  });
});

it('has stand-ins that all succeed but one', async () => {
  const outcomes = await Promise.allSettled(STAND_IN_CHANNELS.map((channel) => channel.post(publication)));
  const failed = STAND_IN_CHANNELS.filter((_channel, index) => outcomes[index].status === 'rejected');
  expect(failed).toMatchObject([{ id: FAILING_STAND_IN_ID, simulated: true }]);
});
