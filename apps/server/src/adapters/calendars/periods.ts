import { Temporal } from 'temporal-polyfill';
import type { Period } from './calendar';

/** The same time within the range, as sorted periods that neither overlap nor touch. */
export function mergeWithin(range: Period, periods: Period[]): Period[] {
  const inRange = periods
    .map(({ start, end }) => ({
      start: start > range.start ? start : range.start,
      end: end < range.end ? end : range.end,
    }))
    .filter(({ start, end }) => start < end)
    .sort((a, b) => a.start.getTime() - b.start.getTime());

  const merged: Period[] = [];
  for (const period of inRange) {
    const last = merged.at(-1);
    if (!last || last.end < period.start) merged.push(period);
    else if (last.end < period.end) last.end = period.end;
  }
  return merged;
}

/** The instant at which a zone's clocks show a time such as "2027-03-09T10:00". */
export function instantAt(wallClock: string, timeZone: string): Date {
  return new Date(Temporal.PlainDateTime.from(wallClock).toZonedDateTime(timeZone).epochMilliseconds);
}
