import type { Posting } from '@hiredeck/contract';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { workspaceId } from './accounts';
import { jobs } from './jobs';

export const postings = pgTable(
  'postings',
  {
    id: primaryId(),
    workspace_id: workspaceId(),
    job_id: uuid()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    channel: text().notNull(),
    state: text().$type<Posting['state']>().notNull(),
    /** Lets a channel tell a retry from a new posting. */
    publication_key: uuid().notNull(),
    external_id: text(),
    error: text(),
    updated_at: instant().notNull(),
  },
  (table) => [unique().on(table.job_id, table.channel), index().on(table.workspace_id)],
);
export type PostingRow = typeof postings.$inferSelect;
