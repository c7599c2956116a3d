import { stages, type StageRow } from '../../db/schema/stages';
import { within } from '../../db/scope';
import type { Reading } from '../../platform/context';

export function pipeline(ctx: Reading): Promise<StageRow[]> {
  return ctx.db.select().from(stages).where(within(ctx, stages)).orderBy(stages.position);
}

export async function firstOpenStage(ctx: Reading): Promise<StageRow> {
  const stage = (await pipeline(ctx)).find(({ kind }) => kind === 'open');
  if (!stage) throw new Error('A pipeline always has an open stage.');
  return stage;
}
