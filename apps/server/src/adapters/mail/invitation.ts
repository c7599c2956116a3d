import ical, {
  ICalAttendeeRole,
  ICalAttendeeStatus,
  ICalCalendarMethod,
  ICalEventStatus,
} from 'ical-generator';
import { oneLine } from './compose';
import type { CalendarPart } from './mailer';

interface Participant {
  name: string;
  address: string;
}

export interface InterviewInvitation {
  method: CalendarPart['method'];
  /** The same for the interview's whole life. */
  uid: string;
  /** Starts at 0, and rises on each reschedule and on cancelling. */
  sequence: number;
  issuedAt: Date;
  startsAt: Date;
  endsAt: Date;
  timeZone: string;
  title: string;
  description?: string;
  location?: string;
  organizer: Participant;
  attendees: Participant[];
}

/** Such as "Tuesday, 9 March 2027 at 10:00 (Europe/Berlin), 45 minutes". */
export function describeInterviewTime(startsAt: Date, endsAt: Date, timeZone: string): string {
  const start = startsAt.toLocaleString('en-GB', { dateStyle: 'full', timeStyle: 'short', timeZone });
  const minutes = Math.round((endsAt.getTime() - startsAt.getTime()) / 60_000);
  return `${start} (${timeZone}), ${minutes} minutes`;
}

function party({ name, address }: Participant): { name: string; email: string } {
  // A quoted parameter has no way to escape a quote.
  return { name: oneLine(name.replace(/["\\]/g, '')) || address, email: address };
}

/** Times are in UTC, which every calendar converts rightly; the description names the zone. */
export function buildInvitation(invitation: InterviewInvitation): CalendarPart {
  const { method, startsAt, endsAt, timeZone } = invitation;
  const calendar = ical({ method: ICalCalendarMethod[method], prodId: '//Hiredeck//Interviews//EN' });
  calendar.createEvent({
    id: invitation.uid,
    sequence: invitation.sequence,
    stamp: invitation.issuedAt,
    start: startsAt,
    end: endsAt,
    status: method === 'CANCEL' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    summary: oneLine(invitation.title),
    description:
      `${describeInterviewTime(startsAt, endsAt, timeZone)}\n\n${invitation.description ?? ''}`.trim(),
    location: oneLine(invitation.location ?? '') || null,
    organizer: party(invitation.organizer),
    attendees: invitation.attendees.map((attendee) => ({
      ...party(attendee),
      role: ICalAttendeeRole.REQ,
      status: ICalAttendeeStatus.NEEDSACTION,
      rsvp: method === 'REQUEST',
    })),
  });
  return { method, content: `${calendar.toString()}\r\n` };
}
