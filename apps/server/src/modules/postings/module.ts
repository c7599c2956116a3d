import { wholeList, type postingRoutes } from '@hiredeck/contract';
import { jobs } from '../../db/schema/jobs';
import { findVisible } from '../../db/scope';
import type { ServerModule } from '../../platform/module';
import { readJob } from '../jobs/queries';
import { closeJob } from './closeJob';
import { postToChannel, withdrawFromChannel } from './delivery';
import { publishJob } from './publishJob';
import { channelChoices, readPostings } from './queries';

export const postingsModule: ServerModule<typeof postingRoutes> = {
  handlers: {
    listChannels: (ctx) => Promise.resolve(wholeList(channelChoices(ctx))),
    async listPostings(ctx, { params }) {
      await findVisible(ctx, jobs, params.id, 'job');
      return wholeList(await readPostings(ctx, params.id));
    },
    async publishJob(ctx, { params, body }) {
      await publishJob(ctx, params.id, body.channels);
      return wholeList(await readPostings(ctx, params.id));
    },
    async closeJob(ctx, { params }) {
      await closeJob(ctx, params.id);
      return readJob(ctx, params.id);
    },
  },
  jobs: [postToChannel, withdrawFromChannel],
};
