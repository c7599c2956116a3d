import type { Role } from '@hiredeck/contract';
import { only } from '../../db/database';
import type { UserRow } from '../../db/schema/accounts';
import { members, type MemberRow } from '../../db/schema/members';
import type { Writing } from '../../platform/context';
import { raise } from '../../platform/events';

/** Someone who was removed and comes back gets their old record, and so their history. */
export async function join(ctx: Writing, user: UserRow, role: Role, timeZone?: string): Promise<MemberRow> {
  const member = only(
    await ctx.db
      .insert(members)
      .values({
        workspace_id: ctx.workspace.id,
        user_id: user.id,
        name: user.name,
        email: user.email,
        role,
        time_zone: timeZone ?? ctx.workspace.time_zone,
        created_at: ctx.now,
      })
      .onConflictDoUpdate({ target: [members.user_id, members.workspace_id], set: { role, removed: false } })
      .returning(),
  );
  await raise({ ...ctx, member }, 'member.joined', member, { role });
  return member;
}
