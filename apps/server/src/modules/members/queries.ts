import { eq } from 'drizzle-orm';
import { members, type MemberRow } from '../../db/schema/members';
import { within } from '../../db/scope';
import type { Reading } from '../../platform/context';
import { invalid } from '../../platform/refusal';

export function currentMembers(ctx: Reading): Promise<MemberRow[]> {
  return ctx.db
    .select()
    .from(members)
    .where(within(ctx, members, eq(members.removed, false)))
    .orderBy(members.name);
}

/** The members with these ids; refuses, at `field`, an id that is not a current member's. */
export async function requireMembers(ctx: Reading, ids: string[], field: string): Promise<MemberRow[]> {
  if (ids.length === 0) return [];
  const found = (await currentMembers(ctx)).filter(({ id }) => ids.includes(id));
  if (found.length < new Set(ids).size)
    throw invalid(field, 'Choose people who are members of this workspace.');
  return found;
}
