import type { RouteResponse } from '@hiredeck/contract';
import { and, eq } from 'drizzle-orm';
import type { Identity } from '../../adapters/sign-in/identity';
import { only } from '../../db/database';
import { sessions, users, type UserRow } from '../../db/schema/accounts';
import type { MemberRow } from '../../db/schema/members';
import { DAY, shifted } from '../../platform/clock';
import type { Transaction } from '../../platform/context';
import { dropSockets } from '../../platform/live';
import type { AccountWriting } from '../../platform/module';
import { forbidden, notFound } from '../../platform/refusal';
import { randomToken, sha256 } from '../../platform/signing';
import { acceptInvitation, invitationsFor } from '../members/invites';
import { membershipsOf } from './queries';

const SESSION_LASTS = 180 * DAY;

export async function saveUser(tx: Transaction, identity: Identity): Promise<UserRow> {
  const profile = {
    email: identity.email.toLowerCase(),
    email_verified: identity.emailVerified,
    name: identity.name,
  };
  return only(
    await tx.db
      .insert(users)
      .values({ ...profile, subject: identity.subject, created_at: tx.now })
      .onConflictDoUpdate({ target: users.subject, set: profile })
      .returning(),
  );
}

/** Where the operator limits sign-up to some domains, others get in only by invite. */
export function requireSignUpAllowed({ runtime }: Transaction, user: UserRow): void {
  const domains = runtime.config.signUpDomains;
  if (domains && !(user.email_verified && domains.some((domain) => user.email.endsWith(`@${domain}`)))) {
    throw forbidden('Sign-up on this server is limited. Ask an admin to invite you.', 'sign_up_limited');
  }
}

export async function startSession(
  tx: Transaction,
  identity: Identity,
  { time_zone, device = 'Unknown device' }: { time_zone?: string; device?: string },
): Promise<RouteResponse<'signIn'>> {
  const user = await saveUser(tx, identity);
  let joined: MemberRow | undefined;
  for (const invitation of await invitationsFor(tx, user))
    joined = await acceptInvitation(tx, user, invitation, time_zone);
  const memberships = (await membershipsOf(tx, user.id)).map(({ member }) => member);
  const member =
    joined ?? memberships.find((one) => one.workspace_id === user.last_workspace_id) ?? memberships[0];
  if (!member) requireSignUpAllowed(tx, user);

  const token = randomToken();
  await tx.db.insert(sessions).values({
    user_id: user.id,
    token_hash: sha256(token),
    workspace_id: member?.workspace_id,
    device,
    created_at: tx.now,
    expires_at: shifted(tx.now, SESSION_LASTS),
  });
  return { token, member: member ?? null };
}

export async function enterWorkspace(ctx: AccountWriting, member: MemberRow): Promise<{ member: MemberRow }> {
  await ctx.db
    .update(sessions)
    .set({ workspace_id: member.workspace_id })
    .where(eq(sessions.id, ctx.session.id));
  await ctx.db
    .update(users)
    .set({ last_workspace_id: member.workspace_id })
    .where(eq(users.id, member.user_id));
  return { member };
}

export async function endSession(ctx: AccountWriting, id: string): Promise<void> {
  const ended = await ctx.db
    .delete(sessions)
    .where(and(eq(sessions.id, id), eq(sessions.user_id, ctx.session.user_id)));
  if (ended.rowCount === 0) throw notFound('session');
  dropSockets(ctx, 'session', [id]);
}
