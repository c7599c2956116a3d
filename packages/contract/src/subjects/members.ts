import { z } from 'zod';
import { acknowledgement, emailAddress, id, idParams, instant, line, timeZone } from '../core/fields';
import { pageOf } from '../core/lists';
import { defineRoutes } from '../core/route';

export const role = z.enum(['admin', 'member']);
export type Role = z.infer<typeof role>;

export const member = z.object({
  id,
  workspace_id: id,
  user_id: z.string(),
  name: z.string(),
  email: z.string(),
  role,
  time_zone: z.string(),
  calendar_provider: z.enum(['none', 'google', 'microsoft']),
  calendar_connected: z.boolean(),
  /** Removed members stay on record, so that finished work keeps their name. */
  removed: z.boolean(),
});
export type Member = z.infer<typeof member>;

export const invite = z.object({
  id,
  workspace_id: id,
  email: z.string(),
  role,
  status: z.enum(['pending', 'accepted', 'revoked']),
  expires_at: instant,
});
export type Invite = z.infer<typeof invite>;

export const inviteInput = z.object({ id: id.optional(), email: emailAddress, role: role.default('member') });
export const profileInput = z.object({ name: line(1, 80), time_zone: timeZone }).partial();

export interface MemberEvents {
  'member.joined': { role: Role };
  'member.changed': { role?: Role };
  'member.removed': { successor_id: string };
  'invite.created': { role: Role };
  'invite.accepted': object;
  'invite.revoked': object;
}

export const memberRoutes = defineRoutes({
  listMembers: {
    method: 'GET',
    path: '/members',
    summary: "List the workspace's current members",
    access: 'member',
    response: pageOf(member),
  },
  changeMyProfile: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name or time zone in this workspace',
    access: 'member',
    write: 'online',
    body: profileInput,
    response: member,
  },
  changeMemberRole: {
    method: 'PATCH',
    path: '/members/:id',
    summary: "Change a member's role",
    access: 'admin',
    write: 'online',
    params: idParams,
    body: z.object({ role }),
    response: member,
  },
  removeMember: {
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Remove a member and hand their open work to a successor (by default, the caller)',
    access: 'admin',
    write: 'online',
    params: idParams,
    query: z.object({ successor: id.optional() }),
    response: acknowledgement,
  },
  listInvites: {
    method: 'GET',
    path: '/invites',
    summary: 'List pending invites',
    access: 'admin',
    response: pageOf(invite),
  },
  createInvite: {
    method: 'POST',
    path: '/invites',
    summary: 'Invite someone by email address',
    access: 'admin',
    write: 'online',
    status: 201,
    body: inviteInput,
    response: invite,
  },
  revokeInvite: {
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Revoke a pending invite',
    access: 'admin',
    write: 'online',
    params: idParams,
    response: invite,
  },
});
