import type { HistoryEvents, HistoryEventType, LiveSubject } from '@hiredeck/contract';
import { newId } from '../db/columns';
import { events, type EventRow } from '../db/schema/events';
import type { Writing } from './context';
import { announce } from './live';

export type HistoryEvent<Type extends HistoryEventType = HistoryEventType> = {
  [T in Type]: Omit<EventRow, 'type' | 'data'> & { type: T; data: HistoryEvents[T] };
}[Type];

/** The record that an event is about. Its `job_id` and `candidate_id` decide who hears of it. */
export interface Subject {
  id: string;
  job_id?: string | null;
  candidate_id?: string | null;
}

export interface Listener {
  types: readonly HistoryEventType[];
  hear: (ctx: Writing, raised: HistoryEvent[]) => Promise<void>;
}

/**
 * A listener runs inside the raising transaction and sees the whole workspace. It gets all of a bulk
 * change's events at once. If it throws, the change is refused; slow or fallible work goes in a job.
 */
export function listen<Type extends HistoryEventType>(
  types: readonly Type[],
  hear: (ctx: Writing, raised: HistoryEvent<Type>[]) => Promise<void>,
): Listener {
  return { types, hear: hear as Listener['hear'] };
}

/** Records one event, announces `<subject>.updated` to those who may see it, and runs its listeners. */
export function raise<Type extends HistoryEventType>(
  ctx: Writing,
  type: Type,
  subject: Subject,
  data: HistoryEvents[Type],
): Promise<void> {
  return raiseEach(ctx, type, [{ subject, data }]);
}

/** As `raise`, for up to a few thousand records in one statement. */
export async function raiseEach<Type extends HistoryEventType>(
  ctx: Writing,
  type: Type,
  changes: { subject: Subject; data: HistoryEvents[Type] }[],
): Promise<void> {
  if (changes.length === 0) return;
  const kind = type.slice(0, type.indexOf('.')) as LiveSubject;
  const rows = changes.map(({ subject, data }) => ({
    id: newId(),
    workspace_id: ctx.workspace.id,
    job_id: kind === 'job' ? subject.id : (subject.job_id ?? null),
    candidate_id: kind === 'candidate' ? subject.id : (subject.candidate_id ?? null),
    subject_id: subject.id,
    type,
    data,
    actor_id: ctx.member?.id ?? null,
    cause: ctx.cause,
    batch_id: ctx.batchId ?? null,
    created_at: ctx.now,
  }));
  await ctx.db.insert(events).values(rows);
  announce(
    ctx,
    kind,
    rows.map((row) => ({ ...row, id: row.subject_id })),
  );
  for (const listener of ctx.runtime.listeners) {
    if (listener.types.includes(type)) await listener.hear({ ...ctx, jobIds: null }, rows as HistoryEvent[]);
  }
}
