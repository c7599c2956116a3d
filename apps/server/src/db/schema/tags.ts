import type { TagColor } from '@hiredeck/contract';
import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { primaryId } from '../columns';
import { workspaceId } from './accounts';

export const tags = pgTable(
  'tags',
  {
    id: primaryId(),
    workspace_id: workspaceId(),
    name: text().notNull(),
    key: text().notNull(),
    color: text().$type<TagColor>().notNull(),
    created_by: uuid(),
  },
  (table) => [unique().on(table.workspace_id, table.key)],
);
export type TagRow = typeof tags.$inferSelect;
