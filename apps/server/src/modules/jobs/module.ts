import { wholeList, type jobRoutes } from '@hiredeck/contract';
import { listen } from '../../platform/events';
import type { ServerModule } from '../../platform/module';
import { readJob, visibleJobs } from './queries';
import { draftJob, reviseJob } from './saveJob';

const takeRemovedMembersOffJobs = listen(['member.removed'], async (ctx, removals) => {
  for (const { subject_id, data } of removals) {
    for (const job of await visibleJobs(ctx)) {
      if (!job.manager_ids.includes(subject_id)) continue;
      const manager_ids = job.manager_ids.filter((id) => id !== subject_id);
      await reviseJob(ctx, job.id, { manager_ids, successor_id: data.successor_id });
    }
  }
});

export const jobsModule: ServerModule<typeof jobRoutes> = {
  handlers: {
    listJobs: async (ctx) => wholeList(await visibleJobs(ctx)),
    getJob: (ctx, { params }) => readJob(ctx, params.id),
    createJob: async (ctx, { body }) => readJob(ctx, (await draftJob(ctx, body)).id),
    async changeJob(ctx, { params, body }) {
      await reviseJob(ctx, params.id, body);
      return readJob(ctx, params.id);
    },
  },
  listeners: [takeRemovedMembersOffJobs],
};
