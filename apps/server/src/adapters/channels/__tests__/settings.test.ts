import { expect, it } from 'vitest';
import { readChannelSettings } from '../settings';

const mastodon = {
  workspace: 'acme',
  type: 'mastodon',
  id: 'social',
  name: 'Mastodon',
  url: 'https://social.example/',
  token: 't',
};
const read = (...entries) => readChannelSettings({ JOB_CHANNELS: JSON.stringify(entries) });

it('is null when unset', () => {
  expect(readChannelSettings({})).toBeNull();
});

it('refuses internal addresses by default, and lets workspaces use the same id', () => {
  expect(read(mastodon, { ...mastodon, workspace: 'other' })).toMatchObject([
    { url: 'https://social.example', allow_internal: false },
    { workspace: 'other' },
  ]);
});

it.each([
  [{ workspace: undefined }, "JOB_CHANNELS.0.workspace: must be the workspace's slug"],
  [{ token: undefined }, "JOB_CHANNELS.0.token: must be the account's access token"],
  [{ type: 'fax' }, 'must be "webhook" or "mastodon"'],
  [{ id: 'careers' }, 'belongs to a built-in channel'],
  [{ url: 'http://social.example' }, 'must be https'],
  [{ url: undefined }, 'JOB_CHANNELS.0.url: must be an http or https address'],
  [{ type: 'webhook', token: undefined, secret: 'whsec_c2hvcnQ=' }, 'must be whsec_ followed by'],
])('explains %j', (change, message) => {
  expect(() => read({ ...mastodon, ...change })).toThrow(message);
});

it('refuses a repeated id', () => {
  expect(() => read(mastodon, mastodon)).toThrow('two channels with the same id');
});

it("doesn't quote broken JSON, which may hold secrets", () => {
  expect(() => readChannelSettings({ JOB_CHANNELS: '[{"token": hunter2' })).toThrow(
    /^JOB_CHANNELS: must be a JSON list of channels$/,
  );
});
