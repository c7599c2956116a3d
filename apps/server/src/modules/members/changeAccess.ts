import type { Role } from '@hiredeck/contract';
import { eq } from 'drizzle-orm';
import { holdLock } from '../../db/database';
import { members, type MemberRow } from '../../db/schema/members';
import type { MemberWriting } from '../../platform/context';
import { raise } from '../../platform/events';
import { dropSockets } from '../../platform/live';
import { invalid, notAllowed, notFound } from '../../platform/refusal';
import { currentMembers } from './queries';

/** Applies a change of role or membership, unless it would leave the workspace without an admin. */
async function changeAccess(
  ctx: MemberWriting,
  id: string,
  change: Partial<Pick<MemberRow, 'role' | 'removed'>>,
): Promise<{ changed: MemberRow; team: MemberRow[] }> {
  await holdLock(ctx.db, `members ${ctx.workspace.id}`);
  const before = await currentMembers(ctx);
  const member = before.find((one) => one.id === id);
  if (!member) throw notFound('member');
  const changed = { ...member, ...change };
  const team = before.map((one) => (one === member ? changed : one)).filter(({ removed }) => !removed);
  if (!team.some(({ role }) => role === 'admin')) {
    throw notAllowed('last_admin', 'A workspace needs an admin. Make someone else an admin first.');
  }
  await ctx.db.update(members).set(change).where(eq(members.id, id));
  dropSockets(ctx, 'member', [id]);
  return { changed, team };
}

export async function changeRole(ctx: MemberWriting, id: string, role: Role): Promise<MemberRow> {
  const { changed } = await changeAccess(ctx, id, { role });
  await raise(ctx, 'member.changed', changed, { role });
  return changed;
}

export async function removeFromWorkspace(
  ctx: MemberWriting,
  id: string,
  successorId?: string,
): Promise<void> {
  const { changed, team } = await changeAccess(ctx, id, { removed: true });
  const successor =
    team.find((one) => one.id === (successorId ?? ctx.member.id)) ??
    (successorId ? undefined : team.find(({ role }) => role === 'admin'));
  if (!successor) throw invalid('successor', 'Choose another member of this workspace.');
  await raise(ctx, 'member.removed', changed, { successor_id: successor.id });
}
