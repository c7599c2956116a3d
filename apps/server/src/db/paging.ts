import { LIMITS, type Page } from '@hiredeck/contract';
import { count, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import { invalid } from '../platform/refusal';
import { only, type Database } from './database';

type Total = Pick<Page<unknown>, 'total' | 'total_capped'>;

/** The sort values of the last row of the previous page, checked against `shape`. */
export function readCursor<Values>(cursor: string | undefined, shape: z.ZodType<Values>): Values | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'That cursor does not belong to this list. Start again from the first page.');
  }
}

/** Cuts `limit + 1` fetched rows down to a page, with a cursor if there was one to spare. */
export function cutPage<Row>(
  rows: Row[],
  limit: number,
  sortValuesOf: (row: Row) => unknown[],
): Pick<Page<Row>, 'items' | 'next_cursor'> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const next_cursor = last ? Buffer.from(JSON.stringify(sortValuesOf(last))).toString('base64url') : null;
  return { items, next_cursor };
}

export async function cappedTotal(db: Database, table: PgTable, where: SQL): Promise<Total> {
  const matches = db
    .select({ one: sql`1` })
    .from(table)
    .where(where)
    .limit(LIMITS.countedTotal + 1)
    .as('matches');
  const { found } = only(await db.select({ found: count() }).from(matches));
  return { total: Math.min(found, LIMITS.countedTotal), total_capped: found > LIMITS.countedTotal };
}
