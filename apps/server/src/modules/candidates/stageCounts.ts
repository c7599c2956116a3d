import { sql } from 'drizzle-orm';
import { stageCounts, type CandidateRow } from '../../db/schema/candidates';
import type { Writing } from '../../platform/context';

/** `changes` maps stage ids to differences. Rows are written in key order, or opposite moves would deadlock. */
export async function adjustStageCounts(
  ctx: Writing,
  { workspace_id, job_id }: CandidateRow,
  changes: Record<string, number>,
): Promise<void> {
  const rows = Object.entries(changes)
    .sort()
    .map(([stage_id, count]) => ({ workspace_id, job_id, stage_id, count }));
  await ctx.db
    .insert(stageCounts)
    .values(rows)
    .onConflictDoUpdate({
      target: [stageCounts.job_id, stageCounts.stage_id],
      set: { count: sql`${stageCounts.count} + excluded.count` },
    });
}
