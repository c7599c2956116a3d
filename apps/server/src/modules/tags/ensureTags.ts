import { TAG_COLORS, tagKey } from '@hiredeck/contract';
import { isAnyOf } from '../../db/database';
import { tags, type TagRow } from '../../db/schema/tags';
import { within } from '../../db/scope';
import type { Reading, Writing } from '../../platform/context';
import { raiseEach } from '../../platform/events';

export function tagsNamed(ctx: Reading, names: string[]): Promise<TagRow[]> {
  return ctx.db
    .select()
    .from(tags)
    .where(within(ctx, tags, isAnyOf(tags.key, names.map(tagKey))));
}

/** The tags with these names, creating those that are new. */
export async function ensureTags(ctx: Writing, names: string[]): Promise<TagRow[]> {
  if (names.length === 0) return [];
  const wanted = names.map((name) => ({
    workspace_id: ctx.workspace.id,
    name,
    key: tagKey(name),
    color: TAG_COLORS[name.length % TAG_COLORS.length] ?? TAG_COLORS[0],
    created_by: ctx.member?.id,
  }));
  const created = await ctx.db.insert(tags).values(wanted).onConflictDoNothing().returning();
  await raiseEach(
    ctx,
    'tag.created',
    created.map((subject) => ({ subject, data: {} })),
  );
  return tagsNamed(ctx, names);
}
