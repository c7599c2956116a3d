import { OK, wholeList, type accountRoutes } from '@hiredeck/contract';
import { eq, sql } from 'drizzle-orm';
import type { Identity } from '../../adapters/sign-in/identity';
import { workspaces } from '../../db/schema/accounts';
import { transact } from '../../platform/context';
import { raise } from '../../platform/events';
import type { ServerModule } from '../../platform/module';
import { notFound } from '../../platform/refusal';
import type { Runtime } from '../../platform/runtime';
import { acceptInvitation, invitationsFor } from '../members/invites';
import { found } from './found';
import { identify } from './identify';
import { membershipsOf, ownSessions, readAccount, signedInUser } from './queries';
import { endSession, enterWorkspace, requireSignUpAllowed, startSession } from './sessions';

/** `beforeSignIn` lets the sample workspace be made the first time that someone asks for it. */
export function accountsModule(
  beforeSignIn: (runtime: Runtime, identity: Identity) => Promise<void>,
): ServerModule<typeof accountRoutes> {
  return {
    handlers: {
      async checkHealth({ db }) {
        await db.execute(sql`select 1`);
        return OK;
      },
      async getServerInfo({ runtime: { config } }) {
        const { signIn } = config.adapters;
        return {
          name: 'hiredeck',
          mode: config.mode,
          google: signIn && {
            web_client_id: signIn.webClientId,
            ios_client_id: signIn.iosClientId,
            issuer: signIn.issuer,
          },
          services: { mail: 'off', sms: 'off' },
        };
      },
      async signIn(ctx, { body }) {
        const identity = await identify(ctx, body.id_token);
        await beforeSignIn(ctx.runtime, identity);
        return transact(ctx.runtime, (tx) => startSession(tx, identity, body));
      },
      signOut: (ctx) => endSession(ctx, ctx.session.id).then(() => OK),
      listSessions: async (ctx) => wholeList(await ownSessions(ctx)),
      revokeSession: (ctx, { params }) => endSession(ctx, params.id).then(() => OK),
      getAccount: readAccount,
      async foundWorkspace(ctx, { body }) {
        const user = await signedInUser(ctx);
        requireSignUpAllowed(ctx, user);
        return enterWorkspace(ctx, (await found(ctx, user, body)).member);
      },
      async switchWorkspace(ctx, { params }) {
        const memberships = await membershipsOf(ctx, ctx.session.user_id);
        const chosen = memberships.find(({ workspace }) => workspace.id === params.id);
        if (!chosen) throw notFound('workspace');
        return enterWorkspace(ctx, chosen.member);
      },
      async acceptInvite(ctx, { params }) {
        const user = await signedInUser(ctx);
        const invitation = (await invitationsFor(ctx, user)).find(({ invite }) => invite.id === params.id);
        if (!invitation) throw notFound('invite');
        return enterWorkspace(ctx, await acceptInvitation(ctx, user, invitation, ctx.scope?.timeZone));
      },
      async changeWorkspace(ctx, { body }) {
        if (Object.keys(body).length === 0) return ctx.workspace;
        await ctx.db.update(workspaces).set(body).where(eq(workspaces.id, ctx.workspace.id));
        await raise(ctx, 'workspace.changed', ctx.workspace, {});
        return { ...ctx.workspace, ...body };
      },
    },
  };
}
