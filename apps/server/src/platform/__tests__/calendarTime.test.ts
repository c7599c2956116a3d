import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCalendarDays, localDateOf, startOfLocalDay } from '../calendarTime';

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

test('a day whose midnight is skipped starts at one', () => {
  expect(startOfLocalDay('2027-09-05', 'America/Santiago')).toEqual(new Date('2027-09-05T04:00Z'));
});

test('an instant lies within its local day', () => {
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const date = localDateOf(instant, zone);
      expect(startOfLocalDay(date, zone) <= instant).toBe(true);
      expect(instant < startOfLocalDay(addCalendarDays(date, 1), zone)).toBe(true);
    }),
    { seed: 4 },
  );
});
