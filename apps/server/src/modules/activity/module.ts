import { id, instantInput, type ActivityItem, type activityRoutes } from '@hiredeck/contract';
import { desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { isAnyOf } from '../../db/database';
import { cappedTotal, cutPage, readCursor } from '../../db/paging';
import { candidates } from '../../db/schema/candidates';
import { events } from '../../db/schema/events';
import { members } from '../../db/schema/members';
import { notes } from '../../db/schema/notes';
import { findVisible, within } from '../../db/scope';
import type { HistoryEvent } from '../../platform/events';
import type { ServerModule } from '../../platform/module';

const KINDS = {
  'candidate.applied': 'applied',
  'candidate.reapplied': 'reapplied',
  'candidate.moved': 'moved',
  'candidate.edited': 'edited',
  'candidate.cv_replaced': 'cv_replaced',
  'candidate.answered': 'answered',
  'candidate.repeat_adopted': 'repeat_adopted',
  'note.added': 'note',
} as const;

function itemOf(
  event: HistoryEvent<keyof typeof KINDS>,
  actor_name: string | null,
  noteBody: string | null,
): ActivityItem {
  const entry = { id: event.id, created_at: event.created_at, actor_name };
  switch (event.type) {
    case 'note.added':
      return { ...entry, kind: 'note', note_id: event.subject_id, body: noteBody ?? '' };
    case 'candidate.applied':
      return { ...entry, ...event.data, kind: 'applied' };
    case 'candidate.reapplied':
      return { ...entry, ...event.data, kind: 'reapplied' };
    case 'candidate.moved':
      return { ...entry, ...event.data, kind: 'moved' };
    default:
      return { ...entry, kind: KINDS[event.type] };
  }
}

export const activityModule: ServerModule<typeof activityRoutes> = {
  handlers: {
    async listActivity(ctx, { params, query }) {
      await findVisible(ctx, candidates, params.id, 'candidate');
      const where = within(
        ctx,
        events,
        eq(events.candidate_id, params.id),
        isAnyOf(events.type, Object.keys(KINDS)),
      );
      const after = readCursor(query.cursor, z.tuple([instantInput, id]));
      const rows = await ctx.db
        .select({ event: events, actor: members.name, noteBody: notes.body })
        .from(events)
        .leftJoin(members, eq(members.id, events.actor_id))
        .leftJoin(notes, eq(notes.id, events.subject_id))
        .where(
          after ? sql`${where} and (${events.created_at}, ${events.id}) < (${after[0]}, ${after[1]})` : where,
        )
        .orderBy(desc(events.created_at), desc(events.id))
        .limit(query.limit + 1);
      const items = rows.map(({ event, actor, noteBody }) =>
        itemOf(event as HistoryEvent<keyof typeof KINDS>, actor, noteBody),
      );
      return {
        ...cutPage(items, query.limit, (item) => [item.created_at, item.id]),
        ...(await cappedTotal(ctx.db, events, where)),
      };
    },
  },
};
