import { Temporal } from 'temporal-polyfill';

// Dates are "YYYY-MM-DD" and zones are IANA names.

export function localDateOf(instant: Date, zone: string): string {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime())
    .toZonedDateTimeISO(zone)
    .toPlainDate()
    .toString();
}

/** The day's first instant, which is not midnight where the clocks skip it. */
export function startOfLocalDay(date: string, zone: string): Date {
  return new Date(Temporal.PlainDate.from(date).toZonedDateTime(zone).epochMilliseconds);
}

export function addCalendarDays(date: string, count: number): string {
  return Temporal.PlainDate.from(date).add({ days: count }).toString();
}
