import { CAREERS_CHANNEL, SAMPLE_SIGN_IN } from '@hiredeck/contract';
import { eq } from 'drizzle-orm';
import type { Identity } from '../../adapters/sign-in/identity';
import { STAND_IN_SUBJECT_PREFIX } from '../../adapters/sign-in/standIn';
import { holdLock } from '../../db/database';
import { workspaces } from '../../db/schema/accounts';
import { candidates } from '../../db/schema/candidates';
import type { JobRow } from '../../db/schema/jobs';
import { findVisible } from '../../db/scope';
import { DAY, HOUR, shifted } from '../../platform/clock';
import { transact, type MemberWriting, type Transaction } from '../../platform/context';
import type { Runtime } from '../../platform/runtime';
import { found } from '../accounts/found';
import { isSampleAddress } from '../accounts/identify';
import { saveUser } from '../accounts/sessions';
import { move } from '../candidates/move';
import { draftJob } from '../jobs/saveJob';
import { join } from '../members/join';
import { addNote } from '../notes/addNote';
import { publishJob } from '../postings/publishJob';
import { pipeline } from '../stages/queries';
import { applyAs } from './apply';
import { makeSampleApplicants, SAMPLE_COMPANY, SAMPLE_JOBS } from './content';

const JOBS_OF_THE_MANAGER = 3;
const STRONG_CANDIDATE_NOTE = 'Relevant experience and clear answers. Worth a call this week.';

function person(email: string, name: string): Identity {
  return { subject: STAND_IN_SUBJECT_PREFIX + email, email, emailVerified: true, name };
}

async function addApplicants(ctx: MemberWriting, jobs: JobRow[]): Promise<void> {
  const stages = await pipeline(ctx);
  for (const [index, applicant] of makeSampleApplicants(1).entries()) {
    const job = jobs[applicant.jobIndex];
    if (!job) continue;
    const appliedAt = shifted(ctx.now, -applicant.daysAgo * DAY - (index % 9) * HOUR);
    const id = await applyAs({ ...ctx, now: appliedAt }, job, applicant);
    // The last week's applicants are left for the visitor to review.
    if (applicant.daysAgo < 7) continue;
    const stage = {
      strong: stages[1 + (index % 4)],
      middling: stages[index % 2],
      near_miss: undefined,
      unrelated: stages.at(-1),
    }[applicant.closeness];
    if (!stage) continue;
    const later = { ...ctx, now: shifted(appliedAt, 2 * DAY) };
    const candidate = await findVisible(ctx, candidates, id, 'candidate');
    if (applicant.closeness === 'strong')
      await addNote(later, { candidate_id: id, body: STRONG_CANDIDATE_NOTE, mentions: [] });
    await move(later, candidate, { stage_id: stage.id, rejected_reason: ctx.workspace.rejection_reasons[0] });
  }
}

async function seed(tx: Transaction): Promise<void> {
  await holdLock(tx.db, 'sample workspace');
  if (await tx.db.$count(workspaces, eq(workspaces.is_sample, true))) return;
  const admin = await saveUser(tx, person(SAMPLE_SIGN_IN.admin, 'Ada Okafor'));
  const ctx = await found(tx, admin, {
    name: SAMPLE_COMPANY,
    time_zone: 'America/Los_Angeles',
    country: 'US',
    is_sample: true,
  });
  const manager = await join(
    ctx,
    await saveUser(tx, person(SAMPLE_SIGN_IN.manager, 'Bo Lindgren')),
    'member',
  );
  const jobs: JobRow[] = [];
  for (const [index, ad] of SAMPLE_JOBS.entries()) {
    const job = await draftJob(ctx, { ...ad, manager_ids: index < JOBS_OF_THE_MANAGER ? [manager.id] : [] });
    await publishJob(ctx, job.id, [CAREERS_CHANNEL]);
    jobs.push(job);
  }
  await addApplicants(ctx, jobs);
}

/** Makes the sample workspace, whole or not at all, the first time that one of its people signs in. */
export async function ensureSampleWorkspace(runtime: Runtime, { subject, email }: Identity): Promise<void> {
  if (subject.startsWith(STAND_IN_SUBJECT_PREFIX) && isSampleAddress(email)) await transact(runtime, seed);
}
