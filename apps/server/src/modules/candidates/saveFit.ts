import { and, eq, sql } from 'drizzle-orm';
import { candidates, cvs, type CandidateRow, type CvRow } from '../../db/schema/candidates';
import { within } from '../../db/scope';
import type { Writing } from '../../platform/context';

export type FitResult = Pick<
  CandidateRow,
  | 'id'
  | 'fit_state'
  | 'fit_score'
  | 'fit_score_if_answered'
  | 'fit_reason'
  | 'fit_met'
  | 'fit_missing_must_haves'
  | 'fit_version'
>;

export async function saveFit(ctx: Writing, results: FitResult[]): Promise<void> {
  await ctx.db.execute(sql`
    update ${candidates} set
      fit_state = result.fit_state, fit_score = result.fit_score, fit_score_if_answered = result.fit_score_if_answered,
      fit_reason = result.fit_reason, fit_met = result.fit_met,
      fit_missing_must_haves = result.fit_missing_must_haves, fit_version = result.fit_version
    from jsonb_populate_recordset(null::${candidates}, ${JSON.stringify(results)}::jsonb) result
    where ${within(ctx, candidates, sql`${candidates.id} = result.id`)}`);
}

/** Keeps what a file gave, unless the CV was replaced while it was being read. */
export async function saveCvReading(
  ctx: Writing,
  candidateId: string,
  fileId: string,
  reading: Pick<CvRow, 'text' | 'problem'>,
): Promise<void> {
  await ctx.db
    .update(cvs)
    .set(reading)
    .where(within(ctx, cvs, and(eq(cvs.candidate_id, candidateId), eq(cvs.file_id, fileId))));
}
