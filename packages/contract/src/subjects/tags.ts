import { z } from 'zod';
import { id } from '../core/fields';
import { pageOf } from '../core/lists';
import { defineRoutes } from '../core/route';

export const TAG_COLORS = ['violet', 'blue', 'teal', 'green', 'amber', 'red', 'pink', 'grey'] as const;
export type TagColor = (typeof TAG_COLORS)[number];

export const tag = z.object({ id, name: z.string(), color: z.enum(TAG_COLORS) });
export type Tag = z.infer<typeof tag>;

export interface TagEvents {
  'tag.created': object;
  'tag.changed': { old_name: string; name: string };
  'tag.merged': { old_name: string; into_id: string; into_name: string };
  /** Raised before the row goes, so that a listener that still needs the tag can refuse. */
  'tag.deleted': { name: string };
}

export const tagRoutes = defineRoutes({
  listTags: {
    method: 'GET',
    path: '/tags',
    summary: 'List tags by name',
    access: 'member',
    response: pageOf(tag),
  },
});
