import type { Account, Session } from '@hiredeck/contract';
import { and, desc, eq, gt } from 'drizzle-orm';
import { only } from '../../db/database';
import { sessions, users, workspaces, type UserRow, type WorkspaceRow } from '../../db/schema/accounts';
import { members, type MemberRow } from '../../db/schema/members';
import type { Unscoped } from '../../platform/context';
import type { AccountReading } from '../../platform/module';
import { invitationsFor } from '../members/invites';

export async function signedInUser({ db, session }: AccountReading): Promise<UserRow> {
  return only(await db.select().from(users).where(eq(users.id, session.user_id)));
}

export function membershipsOf(
  { db }: Unscoped,
  userId: string,
): Promise<{ member: MemberRow; workspace: WorkspaceRow }[]> {
  return db
    .select({ member: members, workspace: workspaces })
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspace_id))
    .where(and(eq(members.user_id, userId), eq(members.removed, false)))
    .orderBy(workspaces.name);
}

export async function readAccount(ctx: AccountReading): Promise<Account> {
  const user = await signedInUser(ctx);
  const memberships = await membershipsOf(ctx, user.id);
  const invitations = await invitationsFor(ctx, user);
  return {
    user,
    member: ctx.scope?.member ?? null,
    workspace: ctx.scope?.workspace ?? null,
    memberships: memberships.map(({ member, workspace }) => ({
      workspace_id: workspace.id,
      workspace_name: workspace.name,
      role: member.role,
    })),
    invites: invitations.map(({ invite, workspace }) => ({
      id: invite.id,
      workspace_name: workspace.name,
      role: invite.role,
    })),
  };
}

export async function ownSessions({ db, session, now }: AccountReading): Promise<Session[]> {
  const rows = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.user_id, session.user_id), gt(sessions.expires_at, now)))
    .orderBy(desc(sessions.created_at));
  return rows.map((row) => ({ ...row, current: row.id === session.id }));
}
