import { Temporal } from 'temporal-polyfill';

// Dates are "YYYY-MM-DD", times "HH:MM", zones IANA names, and weekdays 1 (Monday) to 7.

export const MONDAY_TO_FRIDAY: readonly number[] = [1, 2, 3, 4, 5];

export interface SendingWindow {
  start: string;
  /** Exclusive. At or before `start`, the window runs into the next day. */
  end: string;
  /** The weekdays on which the window opens. */
  days: readonly number[];
}

function zoned(instant: Date, zone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime()).toZonedDateTimeISO(zone);
}

function requireWeekday(days: readonly number[]): void {
  if (!days.some((day) => Number.isInteger(day) && day >= 1 && day <= 7)) {
    throw new RangeError('At least one working day is needed.');
  }
}

export function localDateOf(instant: Date, zone: string): string {
  return zoned(instant, zone).toPlainDate().toString();
}

export function localTimeOf(instant: Date, zone: string): string {
  return zoned(instant, zone).toPlainTime().toString({ smallestUnit: 'minute' });
}

/**
 * Without a time, the day's first instant. A time that the clocks skip moves forward by the gap;
 * one that they repeat is its first occurrence.
 */
export function localToInstant(date: string, time: string | null | undefined, zone: string): Date {
  const day = Temporal.PlainDate.from(date);
  const moment = day.toZonedDateTime({ timeZone: zone, plainTime: time ?? undefined });
  return new Date(moment.epochMilliseconds);
}

export function startOfLocalDay(date: string, zone: string): Date {
  return localToInstant(date, null, zone);
}

/** Exclusive: the first instant of the next day. */
export function endOfLocalDay(date: string, zone: string): Date {
  return startOfLocalDay(addCalendarDays(date, 1), zone);
}

export function addCalendarDays(date: string, count: number): string {
  return Temporal.PlainDate.from(date).add({ days: count }).toString();
}

/** The `count`th working day after `date`; zero gives `date` itself. */
export function addWorkingDays(
  date: string,
  count: number,
  days: readonly number[] = MONDAY_TO_FRIDAY,
): string {
  requireWeekday(days);
  let day = Temporal.PlainDate.from(date);
  for (let left = count; left > 0;) {
    day = day.add({ days: 1 });
    if (days.includes(day.dayOfWeek)) left -= 1;
  }
  return day.toString();
}

/** `instant` itself when the window is open, otherwise its next opening. */
export function nextSendingInstant(instant: Date, zone: string, window: SendingWindow): Date {
  requireWeekday(window.days);
  const overnight = Temporal.PlainTime.compare(window.end, window.start) <= 0;
  // Yesterday's overnight window may still be open.
  let date = addCalendarDays(localDateOf(instant, zone), -2);
  for (;;) {
    date = addWorkingDays(date, 1, window.days);
    const opens = localToInstant(date, window.start, zone);
    const closes = localToInstant(addCalendarDays(date, overnight ? 1 : 0), window.end, zone);
    const earliest = opens > instant ? opens : instant;
    if (earliest < closes) return earliest;
  }
}
