import { z } from 'zod';
import { id, idParams, instant } from '../core/fields';
import { pageOf, pageQuery } from '../core/lists';
import { defineRoutes } from '../core/route';

const entry = z.object({ id, actor_name: z.string().nullable(), created_at: instant });

export const activityItem = z.discriminatedUnion('kind', [
  entry.extend({ kind: z.literal('applied'), source: z.string() }),
  entry.extend({ kind: z.literal('reapplied'), repeat_id: id, has_new_material: z.boolean() }),
  entry.extend({
    kind: z.literal('moved'),
    from_stage_name: z.string(),
    to_stage_name: z.string(),
    rejected_reason: z.string().nullable(),
  }),
  entry.extend({ kind: z.literal('note'), note_id: id, body: z.string() }),
  entry.extend({ kind: z.enum(['edited', 'cv_replaced', 'answered', 'repeat_adopted']) }),
]);
export type ActivityItem = z.infer<typeof activityItem>;

export const activityRoutes = defineRoutes({
  listActivity: {
    method: 'GET',
    path: '/candidates/:id/activity',
    summary: "List a candidate's history and notes, newest first",
    access: 'member',
    params: idParams,
    query: pageQuery,
    response: pageOf(activityItem),
  },
});
