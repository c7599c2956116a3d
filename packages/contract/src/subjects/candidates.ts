import { z } from 'zod';
import { blankable, emailAddress, id, idParams, instant, line, text } from '../core/fields';
import { LIMITS } from '../core/limits';
import { defineRoutes } from '../core/route';
import { phoneNumber } from '../rules/phone';
import { tagName } from '../rules/tagName';
import { storedFile } from './files';
import { questionType } from './jobs';

export const fitState = z.enum(['pending', 'scored', 'unscored']);
export type FitState = z.infer<typeof fitState>;

/** The way in: the public page, Add candidate, a CSV import, or a bulk upload of CVs. */
export type CandidateOrigin = 'page' | 'manual' | 'import' | 'upload';

export const candidateSummary = z.object({
  id,
  workspace_id: id,
  job_id: id,
  job_title: z.string(),
  stage_id: id,
  stage_version: z.int(),
  first_name: z.string(),
  last_name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  source: z.string(),
  tags: z.array(z.string()),
  fit_score: z.int().nullable(),
  fit_state: fitState,
  /** Why there is no score. */
  fit_reason: z.string().nullable(),
  /** Labels of the requirements met, weightiest first. */
  fit_met: z.array(z.string()),
  fit_missing_must_haves: z.array(z.string()),
  rating: z.number().nullable(),
  rejected_reason: z.string().nullable(),
  applied_at: instant,
  updated_at: instant,
});
export type CandidateSummary = z.infer<typeof candidateSummary>;

/** One for each question that the job had when the candidate applied, answered or not. */
export const answer = z.object({
  id,
  question_id: id,
  question: z.string(),
  type: questionType,
  /** For a yes/no question, `yes` or `no`. */
  text: z.string().nullable(),
  video_file_id: id.nullable(),
  duration_s: z.int().nullable(),
});
export type Answer = z.infer<typeof answer>;

export const candidate = candidateSummary.extend({
  cv_text: z.string().nullable(),
  cv_file: storedFile.nullable(),
  answers: z.array(answer),
  /** The same person's applications to other jobs. */
  linked: z.array(z.object({ id, job_title: z.string(), stage_id: id })),
});
export type Candidate = z.infer<typeof candidate>;

export const answerInput = z.object({ question_id: id, text: text(0, LIMITS.answerCharacters) });

export const contactInput = z.object({
  first_name: line(1, 80),
  last_name: line(0, 80),
  email: blankable(emailAddress),
  phone: blankable(phoneNumber),
});

export const tagNames = z
  .array(tagName)
  .max(LIMITS.tagsPerCandidate, `Use at most ${LIMITS.tagsPerCandidate} tags.`);

export const candidateInput = contactInput.extend({
  id: id.optional(),
  job_id: id,
  source: line(1, 60).optional(),
  tags: tagNames.default([]),
  cv_text: text(0, LIMITS.cvCharacters).optional(),
  answers: z.array(answerInput).max(20).default([]),
  skip_automations: z.boolean().default(false),
});

export const moveOptions = z.object({
  rejected_reason: line(1, 200).optional(),
  skip_automations: z.boolean().optional(),
});

export const candidateChanges = contactInput.partial().extend({
  ...moveOptions.shape,
  stage_id: id.optional(),
  /** The version that the device saw; a stale one is refused with 409. */
  stage_version: z.int32().optional(),
  /** Names the move, so that it can be undone. */
  batch_id: id.optional(),
});

export interface CandidateEvents {
  'candidate.applied': {
    origin: CandidateOrigin;
    source: string;
    stage_id: string;
    tag_ids: string[];
    skip_automations: boolean;
  };
  'candidate.reapplied': { repeat_id: string; source: string; has_new_material: boolean };
  'candidate.repeat_adopted': { repeat_id: string };
  'candidate.edited': { fields: string[] };
  'candidate.moved': {
    from_stage_id: string;
    from_stage_name: string;
    to_stage_id: string;
    to_stage_name: string;
    to_kind: 'open' | 'hired' | 'rejected';
    stage_version: number;
    rejected_reason: string | null;
    skip_automations: boolean;
    /** What an undo puts back. */
    earlier: { rejected_reason: string | null; stage_entered_at: string; quiet: boolean };
  };
  'candidate.tagged': { tag_id: string; name: string };
  'candidate.untagged': { tag_id: string; name: string };
  'candidate.cv_replaced': object;
  'candidate.answered': object;
  /** The outcome of scoring new material. Rescoring after a job's requirements change raises nothing. */
  'candidate.scored': { score: number | null };
  'candidate.erased': object;
}

export const candidateRoutes = defineRoutes({
  addCandidate: {
    method: 'POST',
    path: '/candidates',
    summary: 'Add a candidate to a job; a repeat of someone already on it returns that candidate',
    access: 'member',
    write: 'queued',
    status: 201,
    upload: { field: 'cv', maxBytes: LIMITS.cvBytes },
    body: candidateInput,
    response: candidate,
  },
  getCandidate: {
    method: 'GET',
    path: '/candidates/:id',
    summary: 'Read a candidate with their CV text and answers',
    access: 'member',
    params: idParams,
    response: candidate,
  },
  changeCandidate: {
    method: 'PATCH',
    path: '/candidates/:id',
    summary: 'Move a candidate to a stage, or edit their details',
    access: 'member',
    write: 'queued',
    params: idParams,
    body: candidateChanges,
    response: candidate,
  },
  replaceCv: {
    method: 'PUT',
    path: '/candidates/:id/cv',
    summary: "Replace a candidate's CV with a file or with text",
    access: 'member',
    write: 'queued',
    upload: { field: 'cv', maxBytes: LIMITS.cvBytes },
    params: idParams,
    body: candidateInput.pick({ cv_text: true }),
    response: candidate,
  },
  recordAnswers: {
    method: 'PUT',
    path: '/candidates/:id/answers',
    summary: "Type in a candidate's answers to the screening questions",
    access: 'member',
    write: 'queued',
    params: idParams,
    body: candidateInput.pick({ answers: true }),
    response: candidate,
  },
  adoptRepeat: {
    method: 'POST',
    path: '/candidates/:id/adopt',
    summary: 'Take over the CV and answers of a repeated application',
    access: 'member',
    write: 'queued',
    params: idParams,
    body: z.object({ repeat_id: id }),
    response: candidate,
  },
});
