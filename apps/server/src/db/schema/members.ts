import type { Invite, Member, Role } from '@hiredeck/contract';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { workspaceId } from './accounts';

export const members = pgTable(
  'members',
  {
    id: primaryId(),
    workspace_id: workspaceId(),
    /** No foreign key: the row outlives a deleted account, so that finished work keeps an author. */
    user_id: uuid().notNull(),
    name: text().notNull(),
    email: text().notNull(),
    role: text().$type<Role>().notNull(),
    time_zone: text().notNull(),
    calendar_provider: text().$type<Member['calendar_provider']>().notNull().default('none'),
    calendar_connected: boolean().notNull().default(false),
    removed: boolean().notNull().default(false),
    created_at: instant().notNull(),
  },
  (table) => [unique().on(table.user_id, table.workspace_id), index().on(table.workspace_id)],
);
export type MemberRow = typeof members.$inferSelect;

export const invites = pgTable(
  'invites',
  {
    id: primaryId(),
    workspace_id: workspaceId(),
    email: text().notNull(),
    role: text().$type<Role>().notNull(),
    status: text().$type<Invite['status']>().notNull().default('pending'),
    expires_at: instant().notNull(),
  },
  (table) => [index().on(table.email), index().on(table.workspace_id)],
);
export type InviteRow = typeof invites.$inferSelect;
