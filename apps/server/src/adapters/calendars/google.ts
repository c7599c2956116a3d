import { createHash } from 'node:crypto';
import { z } from 'zod';
import { plainTextToHtml } from '../plainTextToHtml';
import { isGone, OUTSIDE_TIMEOUT_MS } from '../reply';
import type { CalendarEvent, CalendarProvider } from './calendar';
import { createOAuthClient, type OAuthClient } from './oauth';
import { mergeWithin } from './periods';
import { bodyOf, reconnectNeeded, requireSuccess, send, unavailable } from './requests';
import type { GoogleCalendarSettings } from './settings';

const SCOPES = [
  'https://www.googleapis.com/auth/calendar.freebusy',
  'https://www.googleapis.com/auth/calendar.events.owned',
];
const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded', 'quotaExceeded'];

const instant = z.iso.datetime({ offset: true }).pipe(z.coerce.date());
const apiError = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });
const savedEvent = z.object({ status: z.string().optional() });
const freeBusy = z.object({
  calendars: z.object({
    primary: z.object({
      busy: z.array(z.object({ start: instant, end: instant })),
      // A 200 can carry errors beside an empty list, which means unknown and not free.
      errors: z.tuple([]).optional(),
    }),
  }),
});

function toGoogleEvent({ title, description, location, start, end, timeZone }: CalendarEvent): object {
  return {
    summary: title,
    // Google reads the description as HTML.
    description: plainTextToHtml(description),
    location: location ?? '',
    start: { dateTime: start.toISOString(), timeZone },
    end: { dateTime: end.toISOString(), timeZone },
  };
}

export function createGoogleCalendar(
  settings: GoogleCalendarSettings,
  timeoutMs = OUTSIDE_TIMEOUT_MS,
): CalendarProvider {
  const service = { name: 'Google Calendar', timeoutMs };
  const oauth = createOAuthClient(service, settings, {
    // Without offline access and a fresh consent, reconnecting yields no refresh token.
    parameters: { scope: SCOPES.join(' '), access_type: 'offline', prompt: 'consent' },
    mustGrant: SCOPES,
  });
  const eventsUrl = `${settings.apiUrl}/calendars/primary/events`;
  const eventUrl = (id: string): string => `${eventsUrl}/${encodeURIComponent(id)}`;

  const call: OAuthClient['call'] = async (...request) => {
    const reply = await oauth.call(...request);
    const reasons = apiError.safeParse(reply.body).data?.error.errors.map(({ reason }) => reason) ?? [];
    if (reasons.some((reason) => RATE_LIMIT_REASONS.includes(reason))) throw unavailable(service, reply);
    if (reasons.includes('insufficientPermissions')) throw reconnectNeeded(service);
    return reply;
  };

  return {
    simulated: false,
    ...oauth.flow,
    async busyPeriods(connection, range) {
      const query = { timeMin: range.start, timeMax: range.end, items: [{ id: 'primary' }] };
      const reply = await call(connection, 'POST', `${settings.apiUrl}/freeBusy`, query);
      return mergeWithin(range, bodyOf(service, reply, freeBusy).calendars.primary.busy);
    },
    async createEvent(connection, key, event) {
      // Hex digits fit Google's alphabet for ids, and a repeated id gets a 409.
      const id = createHash('sha256').update(key).digest('hex');
      const reply = await call(connection, 'POST', eventsUrl, { id, ...toGoogleEvent(event) });
      if (reply.status !== 409) requireSuccess(service, reply);
      return id;
    },
    async changeEvent(connection, eventId, event) {
      const reply = await call(connection, 'PATCH', eventUrl(eventId), toGoogleEvent(event));
      return isGone(reply) || bodyOf(service, reply, savedEvent).status === 'cancelled' ? 'gone' : 'changed';
    },
    async deleteEvent(connection, eventId) {
      const reply = await call(connection, 'DELETE', eventUrl(eventId));
      if (!isGone(reply)) requireSuccess(service, reply);
    },
    async disconnect({ refreshToken }) {
      const body = new URLSearchParams({ token: refreshToken });
      const reply = await send(service, settings.revokeUrl, { method: 'POST', body });
      const alreadyRevoked = reply.status === 400;
      if (!alreadyRevoked) requireSuccess(service, reply);
    },
  };
}
