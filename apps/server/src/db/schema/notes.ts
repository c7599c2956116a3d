import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { workspaceId } from './accounts';
import { candidateId } from './candidates';

export const notes = pgTable(
  'notes',
  {
    id: primaryId(),
    workspace_id: workspaceId(),
    job_id: uuid().notNull(),
    candidate_id: candidateId(),
    author_id: uuid().notNull(),
    body: text().notNull(),
    mentions: uuid().array().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.candidate_id)],
);
export type NoteRow = typeof notes.$inferSelect;
