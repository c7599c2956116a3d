import { expect, test } from 'vitest';
import { buildInvitation } from '../invitation';

const interview = {
  method: 'REQUEST',
  uid: 'i1@acme.example',
  sequence: 0,
  issuedAt: new Date('2027-03-01T08:00Z'),
  startsAt: new Date('2027-03-29T08:00Z'),
  endsAt: new Date('2027-03-29T08:45Z'),
  timeZone: 'Europe/Berlin',
  title: 'Interview; Nurse, nights',
  organizer: { name: 'Acme', address: 'jobs@acme.example' },
  attendees: [{ name: 'Zoë "Z" O’Neil', address: 'zoe@example.com' }],
};
const linesOf = (changes = {}) =>
  buildInvitation({ ...interview, ...changes })
    .content.replaceAll('\r\n ', '')
    .split('\r\n');

test('a request has the required fields, and names the local time and zone', () => {
  expect(linesOf()).toEqual(
    expect.arrayContaining([
      'METHOD:REQUEST',
      'UID:i1@acme.example',
      'SEQUENCE:0',
      'DTSTAMP:20270301T080000Z',
      'DTSTART:20270329T080000Z',
      'DTEND:20270329T084500Z',
      'SUMMARY:Interview\\; Nurse\\, nights',
      expect.stringMatching(/^ORGANIZER.*:mailto:jobs@acme.example$/i),
      expect.stringMatching(/^ATTENDEE.*CN="Zoë Z O’Neil".*:mailto:zoe@example.com$/i),
      expect.stringMatching(/^DESCRIPTION:.*29 March 2027.*10:00 \(Europe\/Berlin\)/),
    ]),
  );
});

test('a cancellation keeps the UID', () => {
  expect(linesOf({ method: 'CANCEL', sequence: 2 })).toEqual(
    expect.arrayContaining(['METHOD:CANCEL', 'STATUS:CANCELLED', 'UID:i1@acme.example', 'SEQUENCE:2']),
  );
});

test('text stays text, in lines of at most 75 octets', () => {
  const text = `${'я🎉'.repeat(60)}\r\nSTATUS:CANCELLED\rSTATUS:CANCELLED`;
  const { content } = buildInvitation({ ...interview, title: text, description: text, location: text });
  expect(content).not.toMatch(/^STATUS:CANCELLED/m);
  expect(content.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
});
