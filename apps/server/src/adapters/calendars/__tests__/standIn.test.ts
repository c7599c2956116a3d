import { expect, it } from 'vitest';
import { createStandInCalendar, STAND_IN_CALENDAR_TOKENS } from '../standIn';

const connection = { tokens: STAND_IN_CALENDAR_TOKENS, saveTokens: async () => {} };
const period = (start, end) => ({ start: new Date(start), end: new Date(end) });

it('is busy from 10:00 to 11:00 local time, across a clock change', async () => {
  const range = { ...period('2027-03-13T05:00Z', '2027-03-15T04:00Z'), timeZone: 'America/New_York' };
  expect(await createStandInCalendar().busyPeriods(connection, range)).toEqual([
    period('2027-03-13T15:00Z', '2027-03-13T16:00Z'),
    period('2027-03-14T14:00Z', '2027-03-14T15:00Z'),
  ]);
});

it('sends the browser straight back with the state', () => {
  const attempt = { redirectUri: 'http://localhost/back', state: 'a&b', codeVerifier: 'secret' };
  expect(createStandInCalendar().authorisationUrl(attempt)).toBe(
    'http://localhost/back?code=stand-in&state=a%26b',
  );
});

it('keeps one event for a key until it is deleted', async () => {
  const calendar = createStandInCalendar();
  const event = { ...period(0, 1), timeZone: 'UTC', title: 'First', description: '', location: null };
  await calendar.createEvent(connection, 'key', event);
  const id = await calendar.createEvent(connection, 'key', event);
  await calendar.changeEvent(connection, id, { ...event, title: 'Second' });
  expect([...calendar.events.values()]).toMatchObject([{ title: 'Second' }]);
  await calendar.deleteEvent(connection, id);
  expect(await calendar.changeEvent(connection, id, event)).toBe('gone');
});
