import { OK, wholeList, type memberRoutes } from '@hiredeck/contract';
import { eq } from 'drizzle-orm';
import { members } from '../../db/schema/members';
import { raise } from '../../platform/events';
import type { ServerModule } from '../../platform/module';
import { changeRole, removeFromWorkspace } from './changeAccess';
import { inviteByEmail, pendingInvites, withdrawInvite } from './invites';
import { currentMembers } from './queries';

export const membersModule: ServerModule<typeof memberRoutes> = {
  handlers: {
    listMembers: async (ctx) => wholeList(await currentMembers(ctx)),
    async changeMyProfile(ctx, { body }) {
      const member = { ...ctx.member, ...body };
      await ctx.db
        .update(members)
        .set({ name: member.name, time_zone: member.time_zone })
        .where(eq(members.id, member.id));
      await raise(ctx, 'member.changed', member, {});
      return member;
    },
    changeMemberRole: (ctx, { params, body }) => changeRole(ctx, params.id, body.role),
    async removeMember(ctx, { params, query }) {
      await removeFromWorkspace(ctx, params.id, query.successor);
      return OK;
    },
    listInvites: async (ctx) => wholeList(await pendingInvites(ctx)),
    createInvite: (ctx, { body }) => inviteByEmail(ctx, body),
    revokeInvite: (ctx, { params }) => withdrawInvite(ctx, params.id),
  },
};
