import type { Role } from '@hiredeck/contract';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { only } from '../../db/database';
import { workspaces, type UserRow, type WorkspaceRow } from '../../db/schema/accounts';
import { invites, type InviteRow, type MemberRow } from '../../db/schema/members';
import { findVisible, within, workspaceScope } from '../../db/scope';
import { DAY, shifted } from '../../platform/clock';
import type { Reading, Transaction, Unscoped, Writing } from '../../platform/context';
import { raise } from '../../platform/events';
import { conflict, invalid } from '../../platform/refusal';
import { join } from './join';
import { currentMembers } from './queries';

const INVITE_LASTS = 7 * DAY;

export interface Invitation {
  invite: InviteRow;
  workspace: WorkspaceRow;
}

function isOpen({ now }: Unscoped): SQL | undefined {
  return and(eq(invites.status, 'pending'), gt(invites.expires_at, now));
}

export function pendingInvites(ctx: Reading): Promise<InviteRow[]> {
  return ctx.db
    .select()
    .from(invites)
    .where(within(ctx, invites, isOpen(ctx)))
    .orderBy(invites.email);
}

export async function invitationsFor(ctx: Unscoped, user: UserRow): Promise<Invitation[]> {
  if (!user.email_verified) return [];
  return ctx.db
    .select({ invite: invites, workspace: workspaces })
    .from(invites)
    .innerJoin(workspaces, eq(workspaces.id, invites.workspace_id))
    .where(and(eq(invites.email, user.email), isOpen(ctx)))
    .orderBy(invites.expires_at);
}

export async function inviteByEmail(
  ctx: Writing,
  input: { id?: string; email: string; role: Role },
): Promise<InviteRow> {
  if ((await currentMembers(ctx)).some(({ email }) => email === input.email)) {
    throw invalid('email', 'That person is already a member.');
  }
  await ctx.db
    .update(invites)
    .set({ status: 'revoked' })
    .where(within(ctx, invites, eq(invites.email, input.email), eq(invites.status, 'pending')));
  const values = { ...input, workspace_id: ctx.workspace.id, expires_at: shifted(ctx.now, INVITE_LASTS) };
  const invite = only(await ctx.db.insert(invites).values(values).returning());
  await raise(ctx, 'invite.created', invite, { role: invite.role });
  return invite;
}

export async function withdrawInvite(ctx: Writing, id: string): Promise<InviteRow> {
  const invite = await findVisible(ctx, invites, id, 'invite', { lock: true });
  if (invite.status === 'accepted')
    throw conflict('invite_accepted', 'They have already joined. Remove the member instead.');
  await ctx.db.update(invites).set({ status: 'revoked' }).where(eq(invites.id, id));
  await raise(ctx, 'invite.revoked', invite, {});
  return { ...invite, status: 'revoked' };
}

export async function acceptInvitation(
  tx: Transaction,
  user: UserRow,
  { invite, workspace }: Invitation,
  timeZone?: string,
): Promise<MemberRow> {
  const ctx: Writing = { ...tx, ...workspaceScope(workspace), cause: 'member' };
  await ctx.db.update(invites).set({ status: 'accepted' }).where(eq(invites.id, invite.id));
  await raise(ctx, 'invite.accepted', invite, {});
  // An invite never changes the role of someone who is already in, so it can't demote the last admin.
  const present = (await currentMembers(ctx)).find(({ user_id }) => user_id === user.id);
  return present ?? join(ctx, user, invite.role, timeZone);
}
