import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createGoogleCalendar } from '../google';
import { createMicrosoftCalendar } from '../microsoft';
import { newCodeVerifier } from '../oauth';
import { createCalendarProviders } from '../providers';
import { readCalendarSettings } from '../settings';
import { googleError, startLoopbackGoogle } from './loopbackGoogle';
import { startLoopbackMicrosoft } from './loopbackMicrosoft';
import { giveConsent } from './loopbackOAuth';

const at = (time) => new Date(`2027-03-09T${time}:00Z`);
const between = (start, end) => ({ start: at(start), end: at(end) });
const day = { ...between('00:00', '23:59'), timeZone: 'Europe/Berlin' };
const interview = {
  ...day,
  ...between('09:00', '09:45'),
  title: 'Zoë',
  description: '<b>CV</b>',
  location: null,
};
const attempt = {
  redirectUri: 'https://hire.example/callback',
  codeVerifier: newCodeVerifier(),
  state: 'a b&c',
};

const providers = {
  google: { start: startLoopbackGoogle, create: createGoogleCalendar },
  microsoft: { start: startLoopbackMicrosoft, create: createMicrosoftCalendar },
};

async function connect(name) {
  const server = await providers[name].start();
  onTestFinished(() => server.stop());
  const settings = readCalendarSettings(server.env);
  const calendar = createCalendarProviders(settings, null)[name];
  const consent = async () =>
    Object.fromEntries((await giveConsent(calendar.authorisationUrl(attempt))).searchParams);
  const tokens = await calendar.exchangeCode({ ...attempt, ...(await consent()) });
  const connection = { tokens, saveTokens: vi.fn(async () => {}) };
  const busy = (range = day) => calendar.busyPeriods(connection, range);
  return { server, settings: settings[name], calendar, connection, tokens, consent, busy };
}

describe.each(['google', 'microsoft'])('%s', (name) => {
  it('brings the state back, and gives tokens only for the right PKCE secret', async () => {
    const { calendar, consent } = await connect(name);
    const { code, state } = await consent();
    expect(state).toBe(attempt.state);
    await expect(
      calendar.exchangeCode({ ...attempt, code, codeVerifier: newCodeVerifier() }),
    ).rejects.toMatchObject({ kind: 'reconnect' });
  });

  it('creates, changes and deletes an event once, however often asked', async () => {
    const { calendar, connection, server, busy } = await connect(name);
    const id = await calendar.createEvent(connection, 'interview-1:bo', interview);
    expect(await calendar.createEvent(connection, 'interview-1:bo', interview)).toBe(id);
    expect(server.events()).toHaveLength(1);
    expect(await busy()).toEqual([between('09:00', '09:45')]);

    expect(await calendar.changeEvent(connection, id, { ...interview, ...between('14:00', '15:00') })).toBe(
      'changed',
    );
    expect(await busy()).toEqual([between('14:00', '15:00')]);

    await calendar.deleteEvent(connection, id);
    await calendar.deleteEvent(connection, id);
    expect(await calendar.changeEvent(connection, id, interview)).toBe('gone');
    expect(await busy()).toEqual([]);
  });

  it('refreshes a refused token once, and hands the new tokens over to be stored', async () => {
    const { connection, server, tokens, busy } = await connect(name);
    server.oauth.expireAccessTokens();
    await busy();
    await busy();
    expect(connection.saveTokens).toHaveBeenCalledExactlyOnceWith(connection.tokens);
    expect(connection.tokens.accessToken).not.toBe(tokens.accessToken);
    expect(connection.tokens.refreshToken === tokens.refreshToken).toBe(name === 'google');
  });

  it('asks to reconnect after the grant is revoked', async () => {
    const { server, busy } = await connect(name);
    server.oauth.revokeAll();
    await expect(busy()).rejects.toMatchObject({ kind: 'reconnect' });
  });

  it.each([
    [400, 'interaction_required', 'reconnect'],
    [400, 'consent_required', 'reconnect'],
    [400, 'temporarily_unavailable', 'temporary'],
    [503, 'server_error', 'temporary'],
    [401, 'invalid_client', 'refused'],
  ])('reads %i %s on refreshing an expired token as %s', async (status, error, kind) => {
    const { server, connection, busy } = await connect(name);
    connection.tokens.expiresAt = 0;
    server.interrupt({ status, body: { error } });
    await expect(busy()).rejects.toMatchObject({ kind });
  });

  it.each([
    [
      { status: 429, headers: { 'retry-after': '1.5' } },
      { kind: 'temporary', retryAfterSeconds: 2 },
    ],
    [{ status: 503 }, { kind: 'temporary' }],
    [{ status: 200, body: '<html>Proxy</html>' }, { kind: 'temporary' }],
    [{ status: 200, body: {} }, { kind: 'temporary' }],
    [{ status: 400 }, { kind: 'refused' }],
    [{ status: 403 }, { kind: 'refused' }],
    [{ status: 404 }, { kind: 'refused' }],
  ])('never reads %j as free', async (answer, failure) => {
    const { server, busy } = await connect(name);
    server.interrupt(answer);
    await expect(busy()).rejects.toMatchObject(failure);
  });

  it('gives up on a server that stays silent', async () => {
    const { server, settings, connection } = await connect(name);
    server.interrupt('silence');
    await expect(providers[name].create(settings, 50).busyPeriods(connection, day)).rejects.toMatchObject({
      kind: 'temporary',
    });
  });
});

describe('google alone', () => {
  it.each([
    [200, { calendars: { primary: { busy: [], errors: [{ reason: 'internalError' }] } } }, 'temporary'],
    [403, googleError('userRateLimitExceeded'), 'temporary'],
    [403, googleError('insufficientPermissions'), 'reconnect'],
  ])('reads %i %j as %s', async (status, body, kind) => {
    const { server, busy } = await connect('google');
    server.interrupt({ status, body });
    await expect(busy()).rejects.toMatchObject({ kind });
  });

  it('refuses a grant with a scope unticked', async () => {
    const { server, calendar } = await connect('google');
    const scope = 'https://www.googleapis.com/auth/calendar.freebusy';
    server.interrupt({
      status: 200,
      body: { access_token: 'a', refresh_token: 'r', expires_in: 3599, scope },
    });
    await expect(calendar.exchangeCode({ ...attempt, code: 'c' })).rejects.toMatchObject({
      kind: 'reconnect',
    });
  });

  it('keeps the description as text', async () => {
    const { server, calendar, connection } = await connect('google');
    await calendar.createEvent(connection, 'key', interview);
    expect(server.events()[0].description).toBe('<p>&lt;b&gt;CV&lt;/b&gt;</p>');
  });

  it('revokes the grant on disconnecting, and can do so twice', async () => {
    const { server, calendar, tokens } = await connect('google');
    await calendar.disconnect(tokens);
    await calendar.disconnect(tokens);
    expect(server.oauth.knows(tokens.refreshToken)).toBe(false);
  });
});

describe('microsoft alone', () => {
  const hour = (n) => ({
    start: { dateTime: `2027-03-09T${n}:00:00` },
    end: { dateTime: `2027-03-09T${n}:30:00` },
  });

  it('reads every page, skipping free and cancelled events', async () => {
    const { server, busy } = await connect('microsoft');
    ['Free', 'workingElsewhere', 'tentative', 'Oof', 'unknown'].forEach((showAs, n) =>
      server.addEvent({ ...hour(10 + n), showAs }),
    );
    server.addEvent({ ...hour(15), isCancelled: true });
    expect(await busy()).toEqual([
      between('12:00', '12:30'),
      between('13:00', '13:30'),
      between('14:00', '14:30'),
    ]);
  });

  it("places an all-day event in the member's zone", async () => {
    const { server, busy } = await connect('microsoft');
    server.addEvent({
      isAllDay: true,
      start: { dateTime: '2027-03-09T00:00:00' },
      end: { dateTime: '2027-03-10T00:00:00' },
    });
    expect(await busy()).toEqual([between('00:00', '23:00')]);
  });

  it("doesn't follow a page link out of the API", async () => {
    const { server, busy } = await connect('microsoft');
    server.interrupt({ status: 200, body: { value: [], '@odata.nextLink': `${server.url}/elsewhere` } });
    await expect(busy()).rejects.toMatchObject({ kind: 'refused' });
    expect(server.requests).not.toContain('GET /elsewhere');
  });
});
