import { z } from 'zod';
import { isGone, OUTSIDE_TIMEOUT_MS } from '../reply';
import {
  CalendarFailure,
  type CalendarConnection,
  type CalendarEvent,
  type CalendarProvider,
  type Period,
} from './calendar';
import { createOAuthClient } from './oauth';
import { instantAt, mergeWithin } from './periods';
import { bodyOf, requireSuccess } from './requests';
import type { OAuthSettings } from './settings';

const PAGE_SIZE = 500;
const MAX_PAGES = 20;
const AVAILABLE = ['free', 'workingelsewhere'];

const wallClock = z.object({ dateTime: z.iso.datetime({ local: true }), timeZone: z.literal('UTC') });
const savedEvent = z.object({ id: z.string() });
const listedEvent = savedEvent.extend({
  start: wallClock,
  end: wallClock,
  showAs: z.string().toLowerCase().catch('unknown'),
  isAllDay: z.boolean().nullish(),
  isCancelled: z.boolean().nullish(),
  transactionId: z.string().nullish(),
});
const eventPage = z.object({ value: z.array(listedEvent), '@odata.nextLink': z.string().optional() });
type ListedEvent = z.infer<typeof listedEvent>;

function periodOf({ start, end, isAllDay }: ListedEvent, memberZone: string): Period {
  // An all-day event comes as midnight to midnight, labelled UTC, wherever its owner lives.
  const zone = isAllDay && start.dateTime.includes('T00:00') ? memberZone : 'UTC';
  return { start: instantAt(start.dateTime, zone), end: instantAt(end.dateTime, zone) };
}

function toGraphEvent({ title, description, location, start, end }: CalendarEvent): object {
  // Graph knows only some IANA zones, and Outlook shows a UTC time in its reader's own.
  const inUtc = (time: Date): object => ({ dateTime: time.toISOString().replace('Z', ''), timeZone: 'UTC' });
  return {
    subject: title,
    body: { contentType: 'text', content: description },
    location: { displayName: location ?? '' },
    start: inUtc(start),
    end: inUtc(end),
  };
}

export function createMicrosoftCalendar(
  settings: OAuthSettings,
  timeoutMs = OUTSIDE_TIMEOUT_MS,
): CalendarProvider {
  const service = { name: 'Microsoft Outlook', timeoutMs };
  const { flow, call } = createOAuthClient(service, settings, {
    parameters: { scope: 'offline_access Calendars.ReadWrite', prompt: 'select_account' },
    mustGrant: [],
  });
  const eventsUrl = `${settings.apiUrl}/me/events`;
  const eventUrl = (id: string): string => `${eventsUrl}/${encodeURIComponent(id)}`;

  // calendarView, unlike getSchedule, also serves personal accounts.
  async function eventsIn(connection: CalendarConnection, range: Period): Promise<ListedEvent[]> {
    const query = new URLSearchParams({
      startDateTime: range.start.toISOString(),
      endDateTime: range.end.toISOString(),
      $select: Object.keys(listedEvent.shape).join(','),
      $top: String(PAGE_SIZE),
    });
    const events: ListedEvent[] = [];
    let url = `${settings.apiUrl}/me/calendarView?${query}`;
    // The member's token goes with each request, so a link to any other address is not followed.
    for (let pages = 0; pages < MAX_PAGES && url.startsWith(`${settings.apiUrl}/`); pages++) {
      const page = bodyOf(service, await call(connection, 'GET', url), eventPage);
      events.push(...page.value.filter((event) => !event.isCancelled));
      if (!page['@odata.nextLink']) return events;
      url = page['@odata.nextLink'];
    }
    throw new CalendarFailure('refused', `${service.name} didn't give the whole calendar.`);
  }

  return {
    simulated: false,
    ...flow,
    async busyPeriods(connection, range) {
      const busy = (await eventsIn(connection, range)).filter((event) => !AVAILABLE.includes(event.showAs));
      return mergeWithin(
        range,
        busy.map((event) => periodOf(event, range.timeZone)),
      );
    },
    async createEvent(connection, key, event) {
      // Graph doesn't say how long it remembers a transactionId, so look for an earlier attempt first.
      const earlier = (await eventsIn(connection, event)).find(({ transactionId }) => transactionId === key);
      if (earlier) return earlier.id;
      const reply = await call(connection, 'POST', eventsUrl, { transactionId: key, ...toGraphEvent(event) });
      return bodyOf(service, reply, savedEvent).id;
    },
    async changeEvent(connection, eventId, event) {
      const reply = await call(connection, 'PATCH', eventUrl(eventId), toGraphEvent(event));
      if (isGone(reply)) return 'gone';
      requireSuccess(service, reply);
      return 'changed';
    },
    async deleteEvent(connection, eventId) {
      const reply = await call(connection, 'DELETE', eventUrl(eventId));
      if (!isGone(reply)) requireSuccess(service, reply);
    },
    // Microsoft has no call that revokes one app's tokens: forgetting them is the disconnection.
    async disconnect() {},
  };
}
