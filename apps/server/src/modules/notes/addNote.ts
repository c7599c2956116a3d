import { maySeeJob, type Note } from '@hiredeck/contract';
import { only } from '../../db/database';
import { candidates } from '../../db/schema/candidates';
import { jobs } from '../../db/schema/jobs';
import { notes } from '../../db/schema/notes';
import { findVisible } from '../../db/scope';
import type { MemberWriting } from '../../platform/context';
import { raise } from '../../platform/events';
import { notAllowed } from '../../platform/refusal';
import { requireMembers } from '../members/queries';

export async function addNote(
  ctx: MemberWriting,
  input: Pick<Note, 'candidate_id' | 'body' | 'mentions'> & { id?: string },
): Promise<Note> {
  const { workspace_id, job_id } = await findVisible(ctx, candidates, input.candidate_id, 'candidate');
  const job = await findVisible(ctx, jobs, job_id, 'job');
  const outsider = (await requireMembers(ctx, input.mentions, 'mentions')).find(
    (member) => !maySeeJob(member, job),
  );
  if (outsider)
    throw notAllowed('not_on_job', `${outsider.name} isn't on this job, so can't open this candidate.`);
  const values = { ...input, workspace_id, job_id, author_id: ctx.member.id, created_at: ctx.now };
  const note = only(await ctx.db.insert(notes).values(values).returning());
  await raise(ctx, 'note.added', note, { mentions: note.mentions });
  return note;
}
