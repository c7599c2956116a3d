import type { Application } from '@hiredeck/fit';
import { eq } from 'drizzle-orm';
import { only } from '../../db/database';
import { answers, cvs, type CandidateRow, type CvRow } from '../../db/schema/candidates';
import { within } from '../../db/scope';
import type { Reading } from '../../platform/context';

export interface ScoringMaterial extends Application {
  cv: CvRow;
  answered: number;
  asked: number;
}

export async function materialOf(ctx: Reading, candidate: CandidateRow): Promise<ScoringMaterial> {
  const { id, first_name, last_name, email, phone } = candidate;
  const cv = only(
    await ctx.db
      .select()
      .from(cvs)
      .where(within(ctx, cvs, eq(cvs.candidate_id, id))),
  );
  const asked = await ctx.db
    .select()
    .from(answers)
    .where(within(ctx, answers, eq(answers.candidate_id, id)))
    .orderBy(answers.position);
  return {
    cv,
    cvText: cv.text ?? '',
    answers: asked.flatMap(({ type, text }) => (type === 'text' && text ? [text] : [])),
    personal: [`${first_name} ${last_name}`.trim(), email, phone].filter((value) => value !== null),
    answered: asked.filter(({ text }) => text).length,
    asked: asked.length,
  };
}
