import type { CalendarProvider, CalendarProviderName } from './calendar';
import { createGoogleCalendar } from './google';
import { createMicrosoftCalendar } from './microsoft';
import type { CalendarSettings } from './settings';

export type CalendarProviders = Record<CalendarProviderName, CalendarProvider | null>;

/** A provider that is not set up gets `standIn`, which is null in production mode. */
export function createCalendarProviders(
  { google, microsoft }: CalendarSettings,
  standIn: CalendarProvider | null,
): CalendarProviders {
  return {
    google: google ? createGoogleCalendar(google) : standIn,
    microsoft: microsoft ? createMicrosoftCalendar(microsoft) : standIn,
  };
}
