import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { workspaceId } from './accounts';

export const files = pgTable(
  'files',
  {
    id: primaryId(),
    workspace_id: workspaceId(),
    job_id: uuid(),
    candidate_id: uuid(),
    name: text().notNull(),
    content_type: text().notNull(),
    size: integer().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.candidate_id)],
);
export type FileRow = typeof files.$inferSelect;
