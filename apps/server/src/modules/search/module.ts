import {
  id,
  instantInput,
  LIMITS,
  type CandidateSummary,
  type Page,
  type PageQuery,
  type searchRoutes,
} from '@hiredeck/contract';
import { desc, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { only } from '../../db/database';
import { cappedTotal, cutPage, readCursor } from '../../db/paging';
import { candidates } from '../../db/schema/candidates';
import type { Reading } from '../../platform/context';
import type { ServerModule } from '../../platform/module';
import { summaryColumns } from '../candidates/queries';
import { matching } from './filter';

const CURSORS = {
  applied_at: z.tuple([instantInput, id]),
  fit_score: z.tuple([z.int().min(0).max(100), id]),
};

async function page(
  ctx: Reading,
  where: SQL,
  order: keyof typeof CURSORS,
  { cursor, limit }: PageQuery,
): Promise<Page<CandidateSummary>> {
  const after = readCursor<[string | number, string]>(cursor, CURSORS[order]);
  const rows = await ctx.db
    .select(summaryColumns)
    .from(candidates)
    .where(
      after ? sql`${where} and (${candidates[order]}, ${candidates.id}) < (${after[0]}, ${after[1]})` : where,
    )
    .orderBy(desc(candidates[order]), desc(candidates.id))
    .limit(limit + 1);
  return {
    ...cutPage(rows, limit, (row) => [row[order], row.id]),
    ...(await cappedTotal(ctx.db, candidates, where)),
  };
}

const countWhere = (condition: SQL): SQL<number> => sql<number>`(count(*) filter (where ${condition}))::int`;

export const searchModule: ServerModule<typeof searchRoutes> = {
  handlers: {
    async listCandidates(ctx, { query }) {
      const where = await matching(ctx, query);
      const { fit_score, fit_score_if_answered } = candidates;
      const isUnscored = sql`${where} and ${fit_score} is null`;
      if (query.unscored_only) return page(ctx, isUnscored, 'applied_at', query);
      if (!query.smart) return page(ctx, where, 'applied_at', query);

      const { threshold } = query;
      const passing = await page(ctx, sql`${where} and ${fit_score} >= ${threshold}`, 'fit_score', query);
      const unscored = await page(ctx, isUnscored, 'applied_at', { limit: LIMITS.pageSize });
      const counts = await ctx.db
        .select({
          unscored_count: countWhere(sql`${fit_score} is null`),
          hidden_count: countWhere(sql`${fit_score} < ${threshold}`),
          would_pass_with_answers: countWhere(
            sql`${fit_score} < ${threshold} and ${fit_score_if_answered} >= ${threshold}`,
          ),
        })
        .from(candidates)
        .where(where);
      return { ...passing, ...only(counts), unscored: unscored.items };
    },
  },
};
