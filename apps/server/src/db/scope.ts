import { and, eq, getTableColumns, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { notFound } from '../platform/refusal';
import { isAnyOf, type Database } from './database';
import type { WorkspaceRow } from './schema/accounts';
import { jobs } from './schema/jobs';
import type { MemberRow } from './schema/members';

/** Who is acting, and what they may see. */
export interface Scope {
  workspace: WorkspaceRow;
  /** Null when the server or a candidate acts. */
  member: MemberRow | null;
  /** The visible jobs; null for all of the workspace's. */
  jobIds: string[] | null;
  /** The viewer's zone, for "today" and date filters. */
  timeZone: string;
}

export type ScopedTable = PgTable & { workspace_id: PgColumn; job_id?: PgColumn };

export function workspaceScope(workspace: WorkspaceRow): Scope {
  return { workspace, member: null, jobIds: null, timeZone: workspace.time_zone };
}

/**
 * The `where` of every query: rows of the scope's workspace and, where a table has a `job_id`, of
 * its visible jobs. A row whose `job_id` is null belongs to the whole workspace.
 */
export function within(scope: Scope, table: ScopedTable, ...conditions: (SQL | undefined)[]): SQL {
  const job = (table as PgTable) === jobs ? jobs.id : table.job_id;
  const visibleJob =
    job && scope.jobIds ? or(isAnyOf(job, scope.jobIds), job.notNull ? undefined : isNull(job)) : undefined;
  return sql`${and(eq(table.workspace_id, scope.workspace.id), visibleJob, ...conditions)}`;
}

/** One visible row by id, or a 404 that names the `noun`. With `lock`, nobody else changes it until commit. */
export async function findVisible<Table extends ScopedTable & { id: PgColumn }>(
  ctx: Scope & { db: Database },
  table: Table,
  id: string,
  noun: string,
  { lock = false }: { lock?: boolean } = {},
): Promise<Table['$inferSelect']> {
  const source: PgTable = table;
  const query = ctx.db
    .select(getTableColumns(source))
    .from(source)
    .where(within(ctx, table, eq(table.id, id)));
  const [row] = await (lock ? query.for('no key update') : query);
  if (!row) throw notFound(noun);
  return row;
}
