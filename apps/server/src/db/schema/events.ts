import type { EventCause, HistoryEventType } from '@hiredeck/contract';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { workspaceId } from './accounts';
import { candidates } from './candidates';

export const events = pgTable(
  'events',
  {
    id: primaryId(),
    workspace_id: workspaceId(),
    job_id: uuid(),
    candidate_id: uuid().references(() => candidates.id, { onDelete: 'cascade' }),
    /** The record that the type's first word names. */
    subject_id: uuid().notNull(),
    type: text().$type<HistoryEventType>().notNull(),
    data: jsonb().notNull(),
    actor_id: uuid(),
    cause: text().$type<EventCause>().notNull(),
    batch_id: uuid(),
    created_at: instant().notNull(),
  },
  (table) => [
    index().on(table.candidate_id, table.created_at),
    index().on(table.subject_id),
    index().on(table.workspace_id, table.type, table.created_at),
    index()
      .on(table.batch_id)
      .where(sql`${table.batch_id} is not null`),
  ],
);
export type EventRow = typeof events.$inferSelect;
