import { z } from 'zod';
import { acknowledgement, countryCode, id, idParams, instant, line, timeZone } from '../core/fields';
import { pageOf } from '../core/lists';
import { defineRoutes } from '../core/route';
import { member, role } from './members';

/** Stand-in sign-in tokens for the two ways into the sample workspace. */
export const SAMPLE_SIGN_IN = {
  admin: 'ada@sample.hiredeck.example',
  manager: 'bo@sample.hiredeck.example',
} as const;

const serviceState = z.enum(['real', 'simulated', 'off']);
export type ServiceState = z.infer<typeof serviceState>;

export const serverInfo = z.object({
  name: z.literal('hiredeck'),
  mode: z.enum(['local', 'production']),
  /** Null while Google sign-in is not set up. */
  google: z
    .object({ web_client_id: z.string(), ios_client_id: z.string().nullable(), issuer: z.string() })
    .nullable(),
  services: z.object({ mail: serviceState, sms: serviceState }),
});
export type ServerInfo = z.infer<typeof serverInfo>;

export const workspace = z.object({
  id,
  name: z.string(),
  /** Names the careers page: `/careers/<slug>`. */
  slug: z.string(),
  time_zone: z.string(),
  country: z.string(),
  rejection_reasons: z.array(z.string()),
  is_sample: z.boolean(),
  created_at: instant,
});
export type Workspace = z.infer<typeof workspace>;

export const workspaceInput = z.object({
  name: line(1, 80),
  time_zone: timeZone.optional(),
  country: countryCode.optional(),
});
export const workspaceChanges = workspaceInput
  .extend({ rejection_reasons: z.array(line(1, 80)).min(1, 'Keep at least one reason.').max(20) })
  .partial();

export const account = z.object({
  user: z.object({ id, name: z.string(), email: z.string() }),
  /** Null until the account has a workspace. */
  member: member.nullable(),
  workspace: workspace.nullable(),
  memberships: z.array(z.object({ workspace_id: id, workspace_name: z.string(), role })),
  /** Invites that arrived after this session began. */
  invites: z.array(z.object({ id, workspace_name: z.string(), role })),
});
export type Account = z.infer<typeof account>;

export const session = z.object({ id, device: z.string(), created_at: instant, current: z.boolean() });
export type Session = z.infer<typeof session>;

export interface AccountEvents {
  'workspace.created': object;
  'workspace.changed': object;
}

export const accountRoutes = defineRoutes({
  checkHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 once the server is ready',
    access: 'public',
    response: acknowledgement,
  },
  getServerInfo: {
    method: 'GET',
    path: '/server',
    summary: "Tell the server's mode and how to sign in to it",
    access: 'public',
    response: serverInfo,
  },
  signIn: {
    method: 'POST',
    path: '/auth/google',
    summary: 'Trade a Google ID token for a session, joining any pending invite',
    access: 'public',
    write: 'online',
    body: z.object({
      id_token: z.string().min(1).max(8000),
      time_zone: timeZone.optional(),
      device: line(1, 80).optional(),
    }),
    response: z.object({ token: z.string(), member: member.nullable() }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'account',
    write: 'online',
    response: acknowledgement,
  },
  listSessions: {
    method: 'GET',
    path: '/sessions',
    summary: 'List the devices signed in to your account',
    access: 'account',
    response: pageOf(session),
  },
  revokeSession: {
    method: 'DELETE',
    path: '/sessions/:id',
    summary: 'Sign one of your devices out',
    access: 'account',
    write: 'online',
    params: idParams,
    response: acknowledgement,
  },
  getAccount: {
    method: 'GET',
    path: '/me',
    summary: 'Read your account, current workspace and memberships',
    access: 'account',
    response: account,
  },
  foundWorkspace: {
    method: 'POST',
    path: '/workspaces',
    summary: 'Create a workspace, become its admin and switch the session to it',
    access: 'account',
    write: 'online',
    status: 201,
    body: workspaceInput,
    response: z.object({ member }),
  },
  switchWorkspace: {
    method: 'POST',
    path: '/workspaces/:id/switch',
    summary: "Make one of your workspaces the session's default",
    access: 'account',
    write: 'online',
    params: idParams,
    response: z.object({ member }),
  },
  acceptInvite: {
    method: 'POST',
    path: '/invites/:id/accept',
    summary: 'Join the workspace that invited you',
    access: 'account',
    write: 'online',
    params: idParams,
    response: z.object({ member }),
  },
  changeWorkspace: {
    method: 'PATCH',
    path: '/workspace',
    summary: "Change the workspace's name, time zone, country or rejection reasons",
    access: 'admin',
    write: 'online',
    body: workspaceChanges,
    response: workspace,
  },
});
