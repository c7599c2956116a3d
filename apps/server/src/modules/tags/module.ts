import { wholeList, type tagRoutes } from '@hiredeck/contract';
import { exists, sql } from 'drizzle-orm';
import { candidates } from '../../db/schema/candidates';
import { tags } from '../../db/schema/tags';
import { within } from '../../db/scope';
import type { ServerModule } from '../../platform/module';

export const tagsModule: ServerModule<typeof tagRoutes> = {
  handlers: {
    async listTags(ctx) {
      // A tag's name can tell something about a job, so a manager sees only those on their own candidates.
      const carriers = ctx.db
        .select({ one: sql`1` })
        .from(candidates)
        .where(within(ctx, candidates, sql`${candidates.tag_ids} @> array[${tags.id}]`));
      const visible = within(ctx, tags, ctx.jobIds ? exists(carriers) : undefined);
      return wholeList(await ctx.db.select().from(tags).where(visible).orderBy(tags.key));
    },
  },
};
