import type { JobRow } from '../../db/schema/jobs';
import type { Writing } from '../../platform/context';
import { receiveApplication } from '../candidates/receiveApplication';
import type { SampleApplicant } from './content';

export function applyAs(ctx: Writing, job: JobRow, applicant: SampleApplicant): Promise<string> {
  const answers = job.questions.map(({ id, type }, index) => {
    const text = applicant.answers[index] ?? null;
    // Someone may have edited the questions since the answers were written.
    return { question_id: id, text: type === 'yes_no' && text !== 'yes' && text !== 'no' ? null : text };
  });
  return receiveApplication(
    { ...ctx, member: null, cause: 'candidate' },
    { ...applicant, job, answers, origin: 'page' },
  );
}
