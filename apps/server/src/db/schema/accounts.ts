import type { NotNull } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';

export const workspaces = pgTable('workspaces', {
  id: primaryId(),
  name: text().notNull(),
  slug: text().notNull().unique(),
  time_zone: text().notNull(),
  country: text().notNull(),
  rejection_reasons: text().array().notNull(),
  is_sample: boolean().notNull().default(false),
  created_at: instant().notNull(),
});
export type WorkspaceRow = typeof workspaces.$inferSelect;

/** The column that ties a row to its workspace, for `within`. */
export function workspaceId(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => workspaces.id, { onDelete: 'cascade' });
}

export const users = pgTable('users', {
  id: primaryId(),
  /** Google's `sub`. The email address may change; this does not. */
  subject: text().notNull().unique(),
  email: text().notNull(),
  email_verified: boolean().notNull(),
  name: text().notNull(),
  last_workspace_id: uuid().references(() => workspaces.id, { onDelete: 'set null' }),
  created_at: instant().notNull(),
});
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    token_hash: text().notNull().unique(),
    workspace_id: uuid().references(() => workspaces.id, { onDelete: 'set null' }),
    device: text().notNull(),
    created_at: instant().notNull(),
    expires_at: instant().notNull(),
  },
  (table) => [index().on(table.user_id)],
);
export type SessionRow = typeof sessions.$inferSelect;
