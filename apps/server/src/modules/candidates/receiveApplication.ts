import type { CandidateOrigin } from '@hiredeck/contract';
import { only } from '../../db/database';
import {
  answers,
  candidates,
  repeatApplications,
  type CandidateRow,
  type GivenAnswer,
} from '../../db/schema/candidates';
import type { JobRow } from '../../db/schema/jobs';
import type { Writing } from '../../platform/context';
import { raise } from '../../platform/events';
import { invalid, notAllowed } from '../../platform/refusal';
import { attachFile } from '../files/storeFile';
import { firstOpenStage } from '../stages/queries';
import { ensureTags } from '../tags/ensureTags';
import { findOnJob, internationalPhone, lockContacts } from './contact';
import { answerText, saveCv, type GivenCv } from './material';
import { adjustStageCounts } from './stageCounts';

export interface Application extends GivenCv {
  id?: string;
  job: JobRow;
  first_name: string;
  last_name: string;
  email?: string | null;
  phone?: string | null;
  source: string;
  origin: CandidateOrigin;
  tags?: string[];
  answers: GivenAnswer[];
  skip_automations?: boolean;
}

/** The one way into a job. Gives the candidate's id, which for a repeat is that of their first application. */
export async function receiveApplication(ctx: Writing, application: Application): Promise<string> {
  const { id, job, first_name, last_name, source, origin, tags = [], skip_automations = false } = application;
  if (job.status === 'closed')
    throw notAllowed('job_closed', 'This job is closed and takes no more candidates.');
  if (application.answers.some(({ question_id }) => !job.questions.some((one) => one.id === question_id))) {
    throw invalid('answers', "That question is not one of this job's.");
  }
  const contact = {
    email: application.email ?? null,
    phone: internationalPhone(ctx, application.phone ?? null),
  };
  const asked = job.questions.map(({ id: question_id, text: question, type }, position) => ({
    question_id,
    question,
    type,
    position,
    text: answerText({ question_id, type }, application.answers),
  }));

  await lockContacts(ctx, job.id);
  const earlier = await findOnJob(ctx, job.id, contact);
  if (earlier) {
    await attachRepeat(ctx, earlier, { ...application, answers: asked.filter(({ text }) => text) });
    return earlier.id;
  }

  const stage_id = (await firstOpenStage(ctx)).id;
  const tag_ids = (await ensureTags(ctx, tags)).map((tag) => tag.id);
  const place = { workspace_id: job.workspace_id, job_id: job.id };
  const times = { applied_at: ctx.now, updated_at: ctx.now, stage_entered_at: ctx.now };
  const values = {
    id,
    ...place,
    ...contact,
    ...times,
    first_name,
    last_name,
    source,
    origin,
    stage_id,
    tag_ids,
  };
  const candidate = only(await ctx.db.insert(candidates).values(values).returning());
  await saveCv(ctx, candidate, application);
  if (asked.length > 0)
    await ctx.db
      .insert(answers)
      .values(asked.map((one) => ({ ...one, ...place, candidate_id: candidate.id })));
  await adjustStageCounts(ctx, candidate, { [stage_id]: 1 });
  await raise(ctx, 'candidate.applied', candidate, { origin, source, stage_id, tag_ids, skip_automations });
  return candidate.id;
}

/** Anyone can type another person's address, so a repeat overwrites nothing until a member adopts it. */
async function attachRepeat(ctx: Writing, candidate: CandidateRow, application: Application): Promise<void> {
  const { cvFileId, cv_text, answers: given, source } = application;
  if (cvFileId) await attachFile(ctx, cvFileId, candidate);
  const { workspace_id, job_id } = candidate;
  const values = {
    workspace_id,
    job_id,
    candidate_id: candidate.id,
    cv_file_id: cvFileId,
    cv_text,
    answers: given,
  };
  const repeat = only(
    await ctx.db.insert(repeatApplications).values(values).returning({ id: repeatApplications.id }),
  );
  const has_new_material = Boolean(cvFileId || cv_text || given.length);
  await raise(ctx, 'candidate.reapplied', candidate, { repeat_id: repeat.id, source, has_new_material });
}
