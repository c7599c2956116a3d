import { wholeList, type StageKind, type stageRoutes } from '@hiredeck/contract';
import { stages } from '../../db/schema/stages';
import { listen } from '../../platform/events';
import type { ServerModule } from '../../platform/module';
import { pipeline } from './queries';

const DEFAULT_STAGES: [string, StageKind][] = [
  ['Applied', 'open'],
  ['Screening', 'open'],
  ['Interview', 'open'],
  ['Offer', 'open'],
  ['Hired', 'hired'],
  ['Rejected', 'rejected'],
];

export const stagesModule: ServerModule<typeof stageRoutes> = {
  handlers: { listStages: async (ctx) => wholeList(await pipeline(ctx)) },
  listeners: [
    listen(['workspace.created'], async ({ db, workspace }) => {
      await db.insert(stages).values(
        DEFAULT_STAGES.map(([name, kind], position) => ({
          workspace_id: workspace.id,
          name,
          kind,
          position,
        })),
      );
    }),
  ],
};
