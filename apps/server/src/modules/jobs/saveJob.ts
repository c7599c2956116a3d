import { isDeepStrictEqual } from 'node:util';
import {
  SHORTEST_PUBLISHED_DESCRIPTION,
  type ParsedRequestOf,
  type Question,
  type Routes,
} from '@hiredeck/contract';
import { suggestRequirements } from '@hiredeck/fit';
import { eq } from 'drizzle-orm';
import { newId } from '../../db/columns';
import { only } from '../../db/database';
import { jobs, type JobRow } from '../../db/schema/jobs';
import { findVisible } from '../../db/scope';
import type { Writing } from '../../platform/context';
import { raise } from '../../platform/events';
import { dropSockets } from '../../platform/live';
import { invalid } from '../../platform/refusal';
import { requireMembers } from '../members/queries';

type NewJob = ParsedRequestOf<Routes['createJob']>['body'];
type JobChanges = ParsedRequestOf<Routes['changeJob']>['body'];

function identified(questions: NonNullable<NewJob['questions']>): Question[] {
  const saved = questions.map(({ id = newId(), text, type }) => ({ id, text, type, max_seconds: null }));
  if (saved.some(({ type }) => type === 'video'))
    throw invalid('questions', 'Video questions are not available. Ask a text or yes/no question.');
  if (new Set(saved.map(({ id }) => id)).size < saved.length)
    throw invalid('questions', 'Give each question its own id.');
  return saved;
}

export async function draftJob(ctx: Writing, input: NewJob): Promise<JobRow> {
  const { title, description = '', manager_ids = [], questions = [] } = input;
  await requireMembers(ctx, manager_ids, 'manager_ids');
  const values = {
    ...input,
    workspace_id: ctx.workspace.id,
    country: input.country ?? ctx.workspace.country,
    questions: identified(questions),
    requirements: input.requirements ?? suggestRequirements({ title, description }),
    created_at: ctx.now,
  };
  const job = only(await ctx.db.insert(jobs).values(values).returning());
  await raise(ctx, 'job.created', job, {});
  dropSockets(ctx, 'member', manager_ids);
  return job;
}

export async function reviseJob(
  ctx: Writing,
  id: string,
  { successor_id, questions, ...changes }: JobChanges,
): Promise<void> {
  const job = await findVisible(ctx, jobs, id, 'job', { lock: true });
  if (
    job.status === 'open' &&
    (changes.description ?? job.description).length < SHORTEST_PUBLISHED_DESCRIPTION
  ) {
    throw invalid(
      'description',
      `An open job needs at least ${SHORTEST_PUBLISHED_DESCRIPTION} characters here.`,
    );
  }
  const { manager_ids = job.manager_ids, requirements = job.requirements } = changes;
  const added = manager_ids.filter((one) => !job.manager_ids.includes(one));
  const removed = job.manager_ids.filter((one) => !manager_ids.includes(one));
  await requireMembers(ctx, added, 'manager_ids');
  await requireMembers(ctx, successor_id ? [successor_id] : [], 'successor_id');
  const needsRescoring = !isDeepStrictEqual(requirements, job.requirements);
  const requirements_version = job.requirements_version + Number(needsRescoring);
  await ctx.db
    .update(jobs)
    .set({ ...changes, questions: questions && identified(questions), requirements_version })
    .where(eq(jobs.id, id));

  await raise(ctx, 'job.changed', job, {});
  if (needsRescoring) await raise(ctx, 'job.requirements_changed', job, {});
  if (added.length + removed.length > 0) {
    await raise(ctx, 'job.managers_changed', job, { added, removed, successor_id: successor_id ?? null });
    dropSockets(ctx, 'member', [...added, ...removed]);
  }
}
