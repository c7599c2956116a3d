import { expect, it } from 'vitest';
import { readCalendarSettings } from '../settings';

it('sets up only the providers that have credentials', () => {
  const env = {
    MICROSOFT_CLIENT_ID: 'id',
    MICROSOFT_CLIENT_SECRET: 'secret',
    MICROSOFT_TENANT: 'acme.example',
  };
  expect(readCalendarSettings(env)).toMatchObject({
    google: null,
    microsoft: { tokenUrl: 'https://login.microsoftonline.com/acme.example/oauth2/v2.0/token' },
  });
});

it.each([
  [{ GOOGLE_CALENDAR_CLIENT_ID: 'id' }, 'set GOOGLE_CALENDAR_CLIENT_SECRET too'],
  [{ MICROSOFT_CLIENT_SECRET: 'secret' }, 'set MICROSOFT_CLIENT_ID too'],
  [{ MICROSOFT_GRAPH_URL: 'graph' }, 'MICROSOFT_GRAPH_URL: must be an http or https address'],
])('explains %j', (env, message) => {
  expect(() => readCalendarSettings(env)).toThrow(message);
});
