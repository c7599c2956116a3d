import {
  bigserial,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, instant } from '../columns';
import { users, workspaces } from './accounts';

/** One row, about this database as a whole. */
export const installation = pgTable('installation', {
  only: boolean().primaryKey().default(true),
  mode: text().$type<'local' | 'production'>().notNull(),
  /** Signs links to files. */
  secret: text().notNull(),
});

export const idempotentReplies = pgTable(
  'idempotent_replies',
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    workspace_id: uuid().references(() => workspaces.id, { onDelete: 'cascade' }),
    fingerprint: text().notNull(),
    reply: jsonb(),
    created_at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.user_id, table.key] }), index().on(table.created_at)],
);

/** Socket.IO's PostgreSQL adapter passes large packets between processes through this table. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  created_at: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});
