import { z } from 'zod';
import { id } from '../core/fields';
import { pageOf } from '../core/lists';
import { defineRoutes } from '../core/route';

export const stageKind = z.enum(['open', 'hired', 'rejected']);
export type StageKind = z.infer<typeof stageKind>;

export const stage = z.object({ id, workspace_id: id, name: z.string(), position: z.int(), kind: stageKind });
export type Stage = z.infer<typeof stage>;

export interface StageEvents {
  'stage.added': { name: string };
  'stage.renamed': { name: string };
  'stage.reordered': object;
  /** Raised before the row goes, so that a listener that still needs the stage can refuse. */
  'stage.deleted': { name: string };
}

export const stageRoutes = defineRoutes({
  listStages: {
    method: 'GET',
    path: '/stages',
    summary: "List the pipeline's stages in order",
    access: 'member',
    response: pageOf(stage),
  },
});
