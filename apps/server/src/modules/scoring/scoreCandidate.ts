import { DIGEST_VERSION, digestApplication } from '@hiredeck/fit';
import { eq } from 'drizzle-orm';
import { only } from '../../db/database';
import { candidates, type CvRow } from '../../db/schema/candidates';
import { fitDigests } from '../../db/schema/fit';
import { jobs } from '../../db/schema/jobs';
import { findVisible, within } from '../../db/scope';
import type { Writing } from '../../platform/context';
import { raise } from '../../platform/events';
import { saveFit } from '../candidates/saveFit';
import { materialOf } from './application';
import { scorerFor, unscored } from './results';

const NO_CV = 'There is no CV to score.';

/** Scores a candidate's present material. If their CV file must be read first, gives that CV instead. */
export async function scoreCandidate(ctx: Writing, id: string): Promise<CvRow | null> {
  const { job_id } = await findVisible(ctx, candidates, id, 'candidate');
  // The share lock makes a change of requirements wait, so its rescoring sees this candidate's digest.
  const job = only(
    await ctx.db
      .select()
      .from(jobs)
      .where(within(ctx, jobs, eq(jobs.id, job_id)))
      .for('share'),
  );
  const candidate = await findVisible(ctx, candidates, id, 'candidate', { lock: true });
  const material = await materialOf(ctx, candidate);
  const { cv, answered, asked } = material;
  if (cv.file_id && cv.text === null && cv.problem === null) return cv;

  await ctx.db.delete(fitDigests).where(eq(fitDigests.candidate_id, id));
  let result = unscored(job, id, cv.problem ?? NO_CV);
  if (cv.text) {
    const digest = {
      candidate_id: id,
      workspace_id: job.workspace_id,
      job_id,
      version: DIGEST_VERSION,
      digest: digestApplication(material),
      answered,
      asked,
    };
    await ctx.db.insert(fitDigests).values(digest);
    result = scorerFor(job)(digest);
  }
  await saveFit(ctx, [result]);
  await raise(ctx, 'candidate.scored', candidate, { score: result.fit_score });
  return null;
}
