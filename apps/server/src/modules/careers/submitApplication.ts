import type { FileRow } from '../../db/schema/files';
import type { JobRow } from '../../db/schema/jobs';
import { writeAsServer, type Reading } from '../../platform/context';
import { refusalFor } from '../../platform/http/errors';
import { notFound } from '../../platform/refusal';
import { receiveApplication } from '../candidates/receiveApplication';
import { storeFile } from '../files/storeFile';
import { checkApplication, CV_FIELD, KEPT_CV_FIELD, type FieldTexts, type Submission } from './form';
import { findKeptCv, keptCvToken } from './keptCv';
import { holdOpenJob } from './queries';

export interface FormState {
  values: FieldTexts;
  errors: FieldTexts;
  keptCv?: { name: string; token: string };
}

/** The key of an error that belongs to no one field. */
export const WHOLE_FORM = 'form';

async function takeCv(
  ctx: Reading,
  job: JobRow,
  { upload, values }: Submission,
): Promise<{ file?: FileRow; problem?: string }> {
  const token = values[KEPT_CV_FIELD];
  const kept = token ? await findKeptCv(ctx, job.id, token) : undefined;
  if (!upload) return token && !kept ? { problem: 'Attach your CV again.' } : { file: kept };
  try {
    return { file: await storeFile(ctx, upload) };
  } catch (error) {
    const refusal = refusalFor(error);
    if (!refusal) throw error;
    return { file: kept, problem: refusal.message };
  }
}

/** Null once the application is in; otherwise the form to show again, with nothing lost. */
export async function submitApplication(
  ctx: Reading,
  job: JobRow,
  source: string,
  submission: Submission,
): Promise<FormState | null> {
  const { values } = submission;
  const { file, problem } = await takeCv(ctx, job, submission);
  const keptCv = file && { name: file.name, token: keptCvToken(ctx, job.id, file.id) };
  const { application, errors } = checkApplication(job, values);
  Object.assign(errors, submission.errors, problem && { [CV_FIELD]: problem });
  if (!application || Object.keys(errors).length > 0) return { values, errors, keptCv };

  try {
    const candidateId = await writeAsServer(ctx.runtime, ctx.workspace.id, 'candidate', async (tx) =>
      receiveApplication(tx, {
        ...application,
        job: await holdOpenJob(tx, job.id),
        source,
        origin: 'page',
        cvFileId: file?.id,
      }),
    );
    if (!candidateId) throw notFound('page');
    return null;
  } catch (error) {
    const refusal = refusalFor(error);
    if (!refusal) throw error;
    return { values, errors: refusal.body.fields ?? { [WHOLE_FORM]: refusal.message }, keptCv };
  }
}
