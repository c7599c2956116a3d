import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  MONDAY_TO_FRIDAY,
  addWorkingDays,
  endOfLocalDay,
  localDateOf,
  localTimeOf,
  localToInstant,
  nextSendingInstant,
  startOfLocalDay,
} from '../calendarTime';

const office = { start: '09:00', end: '17:00', days: MONDAY_TO_FRIDAY };
const zones = fc.constantFrom(
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
);
const instants = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2028-01-01'),
  noInvalidDate: true,
});

test('an instant falls on the date of the zone', () => {
  expect(localDateOf(new Date('2027-03-09T21:30Z'), 'Australia/Sydney')).toBe('2027-03-10');
  expect(localDateOf(new Date('2027-03-10T01:00Z'), 'America/Sao_Paulo')).toBe('2027-03-09');
});

test.each([
  ['2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30Z'],
  ['2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30Z'],
  ['2027-09-05', null, 'America/Santiago', '2027-09-05T04:00Z'],
])('%s %s in %s, which the clocks skip or repeat', (date, time, zone, instant) => {
  expect(localToInstant(date, time, zone)).toEqual(new Date(instant));
});

test('working days skip the days off', () => {
  expect(addWorkingDays('2027-01-08', 1)).toBe('2027-01-11');
  expect(addWorkingDays('2027-01-09', 5)).toBe('2027-01-15');
  expect(addWorkingDays('2027-01-07', 1, [7, 1, 2, 3, 4])).toBe('2027-01-10');
  expect(() => addWorkingDays('2027-01-07', 1, [])).toThrow('working day');
});

test('Friday at closing waits for Monday at nine, across a clock change', () => {
  expect(nextSendingInstant(new Date('2027-03-12T22:00Z'), 'America/New_York', office)).toEqual(
    new Date('2027-03-15T13:00Z'),
  );
});

test('an overnight window stays open into a day off', () => {
  const saturday = new Date('2027-01-09T01:00Z');
  const nights = { ...office, start: '22:00', end: '02:00' };
  expect(nextSendingInstant(saturday, 'UTC', nights)).toEqual(saturday);
});

test('an instant lies within its local day', () => {
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const date = localDateOf(instant, zone);
      expect(startOfLocalDay(date, zone) <= instant).toBe(true);
      expect(instant < endOfLocalDay(date, zone)).toBe(true);
    }),
    { seed: 4 },
  );
});

test('sending is now if the office is open, else at nine on a weekday soon after', () => {
  const isOpen = (instant: Date, zone: string) =>
    MONDAY_TO_FRIDAY.includes(new Date(localDateOf(instant, zone)).getUTCDay()) &&
    localTimeOf(instant, zone) >= '09:00' &&
    localTimeOf(instant, zone) < '17:00';
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const next = nextSendingInstant(instant, zone, office);
      const hours = (next.getTime() - instant.getTime()) / 3_600_000;
      expect(isOpen(next, zone)).toBe(true);
      expect(hours === 0).toBe(isOpen(instant, zone));
      expect(hours >= 0 && hours <= 65).toBe(true);
      if (hours > 0) expect(localTimeOf(next, zone)).toBe('09:00');
    }),
    { seed: 4 },
  );
});
