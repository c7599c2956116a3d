import { eq } from 'drizzle-orm';
import {
  answers,
  candidates,
  cvs,
  repeatApplications,
  type AnswerRow,
  type CandidateRow,
  type GivenAnswer,
} from '../../db/schema/candidates';
import { jobs } from '../../db/schema/jobs';
import { findVisible, within } from '../../db/scope';
import type { Writing } from '../../platform/context';
import { raise } from '../../platform/events';
import { invalid, notFound } from '../../platform/refusal';
import { attachFile } from '../files/storeFile';

export interface GivenCv {
  cvFileId?: string | null;
  cv_text?: string | null;
}

/** An answer as it is stored: null when blank, and `yes` or `no` for a yes/no question. */
export function answerText(
  question: Pick<AnswerRow, 'question_id' | 'type'>,
  given: GivenAnswer[],
): string | null {
  const text = given.find(({ question_id }) => question_id === question.question_id)?.text?.trim() || null;
  if (question.type !== 'yes_no' || text === null) return text;
  if (!/^(yes|no)$/i.test(text)) throw invalid('answers', 'Answer a yes/no question with yes or no.');
  return text.toLowerCase();
}

export async function saveCv(
  ctx: Writing,
  candidate: CandidateRow,
  { cvFileId, cv_text }: GivenCv,
): Promise<void> {
  if (cvFileId) await attachFile(ctx, cvFileId, candidate);
  const cv = { file_id: cvFileId ?? null, text: cv_text || null, problem: null };
  await ctx.db
    .insert(cvs)
    .values({
      ...cv,
      candidate_id: candidate.id,
      workspace_id: candidate.workspace_id,
      job_id: candidate.job_id,
    })
    .onConflictDoUpdate({ target: cvs.candidate_id, set: cv });
}

async function lockForScoring(ctx: Writing, id: string): Promise<CandidateRow> {
  const candidate = await findVisible(ctx, candidates, id, 'candidate', { lock: true });
  await ctx.db
    .update(candidates)
    .set({ fit_state: 'pending', updated_at: ctx.now })
    .where(eq(candidates.id, id));
  return candidate;
}

export async function swapCv(ctx: Writing, id: string, cv: GivenCv): Promise<void> {
  const candidate = await lockForScoring(ctx, id);
  if (!cv.cvFileId && !cv.cv_text) throw invalid('cv', 'Attach a CV or give its text.');
  await saveCv(ctx, candidate, cv);
  await raise(ctx, 'candidate.cv_replaced', candidate, {});
}

export async function saveAnswers(ctx: Writing, id: string, given: GivenAnswer[]): Promise<void> {
  const candidate = await lockForScoring(ctx, id);
  const asked = await ctx.db
    .select()
    .from(answers)
    .where(within(ctx, answers, eq(answers.candidate_id, id)));
  for (const { question_id } of given) {
    const question = asked.find((one) => one.question_id === question_id);
    if (!question) throw invalid('answers', 'This candidate was not asked that question.');
    await ctx.db
      .update(answers)
      .set({ text: answerText(question, given) })
      .where(eq(answers.id, question.id));
  }
  await raise(ctx, 'candidate.answered', candidate, {});
}

export async function takeOverRepeat(ctx: Writing, id: string, repeatId: string): Promise<void> {
  const repeat = await findVisible(ctx, repeatApplications, repeatId, 'application');
  if (repeat.candidate_id !== id) throw notFound('application');
  const candidate = await lockForScoring(ctx, id);
  if (repeat.cv_file_id || repeat.cv_text)
    await saveCv(ctx, candidate, { cvFileId: repeat.cv_file_id, cv_text: repeat.cv_text });
  const { workspace_id, job_id } = candidate;
  const { questions } = await findVisible(ctx, jobs, job_id, 'job');
  for (const { question_id, text } of repeat.answers) {
    const updated = await ctx.db
      .update(answers)
      .set({ text })
      .where(within(ctx, answers, eq(answers.candidate_id, id), eq(answers.question_id, question_id)));
    const question = questions.find((one) => one.id === question_id);
    if (updated.rowCount !== 0 || !question) continue;
    // The job gained this question after the first application.
    const position = await ctx.db.$count(answers, within(ctx, answers, eq(answers.candidate_id, id)));
    await ctx.db.insert(answers).values({
      workspace_id,
      job_id,
      candidate_id: id,
      question_id,
      question: question.text,
      type: question.type,
      position,
      text,
    });
  }
  await raise(ctx, 'candidate.repeat_adopted', candidate, { repeat_id: repeatId });
}
