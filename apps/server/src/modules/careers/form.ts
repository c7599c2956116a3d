import { answerInput, contactInput, emailAddress, LIMITS, type Question } from '@hiredeck/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { JobRow } from '../../db/schema/jobs';
import { fileTooLarge } from '../../platform/http/multipart';
import type { Upload } from '../../platform/module';

export const CV_FIELD = 'cv';
export const KEPT_CV_FIELD = 'kept_cv';
export const YES_NO = ['Yes', 'No'];

/** Up to this size a CV that is too large is still read through, so that the typed text comes back. */
const LARGEST_REQUEST = 3 * LIMITS.cvBytes;

export type FieldTexts = Record<string, string>;

export interface Submission {
  values: FieldTexts;
  errors: FieldTexts;
  upload?: Upload;
}

const contactForm = contactInput.extend({
  last_name: contactInput.shape.last_name.default(''),
  email: emailAddress,
});
const yesNoAnswer = z.enum([...YES_NO, ''], 'Choose Yes or No.');

export type Application = z.output<typeof contactForm> & { answers: z.output<typeof answerInput>[] };

export function formQuestions(job: JobRow): Question[] {
  return job.questions.filter(({ type }) => type !== 'video');
}

export function answerField(question: Question): string {
  return `answer_${question.id}`;
}

export async function readSubmission(request: FastifyRequest): Promise<Submission> {
  if (Number(request.headers['content-length']) > LARGEST_REQUEST) throw fileTooLarge(LIMITS.cvBytes);
  const options = {
    limits: { fileSize: LIMITS.cvBytes, files: 1, fields: 40, fieldSize: LIMITS.answerCharacters * 20 },
    throwFileSizeLimit: false,
  };
  const submission: Submission = { values: {}, errors: {} };
  for await (const part of request.parts(options)) {
    if (part.type === 'field') {
      // Browsers send a line break as two characters, but count it as one against `maxlength`.
      if (typeof part.value === 'string')
        submission.values[part.fieldname] = part.value.replaceAll('\r\n', '\n').replaceAll('\0', '');
      continue;
    }
    const bytes = await part.toBuffer();
    if (part.file.truncated) submission.errors[CV_FIELD] = fileTooLarge(LIMITS.cvBytes).message;
    else if (bytes.length > 0) submission.upload = { name: part.filename || CV_FIELD, bytes };
    else if (part.filename) submission.errors[CV_FIELD] = 'That file is empty. Choose another.';
  }
  return submission;
}

/** The application is null unless every field is right. */
export function checkApplication(
  job: JobRow,
  values: FieldTexts,
): { application: Application | null; errors: FieldTexts } {
  const errors: FieldTexts = {};
  const contact = contactForm.safeParse(values);
  for (const { path, message } of contact.error?.issues ?? []) errors[String(path[0])] ??= message;

  const answers: Application['answers'] = [];
  for (const question of formQuestions(job)) {
    const field = answerField(question);
    const rule = question.type === 'yes_no' ? yesNoAnswer : answerInput.shape.text;
    const answer = rule.safeParse(values[field] ?? '');
    if (answer.data) answers.push({ question_id: question.id, text: answer.data });
    for (const { message } of answer.error?.issues ?? []) errors[field] ??= message;
  }
  const isValid = contact.success && Object.keys(errors).length === 0;
  return { application: isValid ? { ...contact.data, answers } : null, errors };
}
