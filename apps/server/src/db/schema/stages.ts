import type { StageKind } from '@hiredeck/contract';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { primaryId } from '../columns';
import { workspaceId } from './accounts';

export const stages = pgTable(
  'stages',
  {
    id: primaryId(),
    workspace_id: workspaceId(),
    name: text().notNull(),
    position: integer().notNull(),
    kind: text().$type<StageKind>().notNull(),
  },
  (table) => [index().on(table.workspace_id)],
);
export type StageRow = typeof stages.$inferSelect;
