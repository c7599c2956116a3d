import { eq } from 'drizzle-orm';
import { candidates, type CandidateRow } from '../../db/schema/candidates';
import type { Writing } from '../../platform/context';
import { raise } from '../../platform/events';
import { conflict, notFound } from '../../platform/refusal';
import { pipeline } from '../stages/queries';
import { readCandidate } from './queries';
import { adjustStageCounts } from './stageCounts';

export interface Move {
  stage_id: string;
  stage_version?: number;
  rejected_reason?: string;
  skip_automations?: boolean;
}

/** Moves a candidate whose row the caller has locked. A new reason for a rejection is a move that stays put. */
export async function move(ctx: Writing, candidate: CandidateRow, wanted: Move): Promise<void> {
  const stages = await pipeline(ctx);
  const from = stages.find(({ id }) => id === candidate.stage_id);
  const to = stages.find(({ id }) => id === wanted.stage_id);
  if (!from || !to) throw notFound('stage');
  if ((wanted.stage_version ?? candidate.stage_version) !== candidate.stage_version) {
    const current = await readCandidate(ctx, candidate.id);
    throw conflict('stale_stage', `Someone else has moved this candidate to ${from.name}.`, { current });
  }
  const rejected_reason = (to.kind === 'rejected' && wanted.rejected_reason) || null;
  const stays = from === to;
  if (stays && (!rejected_reason || rejected_reason === candidate.rejected_reason)) return;

  const stage_version = candidate.stage_version + 1;
  await ctx.db
    .update(candidates)
    .set({
      stage_id: to.id,
      stage_version,
      rejected_reason,
      ...(!stays && { quiet: false, stage_entered_at: ctx.now }),
      updated_at: ctx.now,
    })
    .where(eq(candidates.id, candidate.id));
  if (!stays) await adjustStageCounts(ctx, candidate, { [from.id]: -1, [to.id]: 1 });
  await raise(ctx, 'candidate.moved', candidate, {
    from_stage_id: from.id,
    from_stage_name: from.name,
    to_stage_id: to.id,
    to_stage_name: to.name,
    to_kind: to.kind,
    stage_version,
    rejected_reason,
    skip_automations: stays || (wanted.skip_automations ?? false),
    earlier: {
      rejected_reason: candidate.rejected_reason,
      stage_entered_at: candidate.stage_entered_at,
      quiet: candidate.quiet,
    },
  });
}
