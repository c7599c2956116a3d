import type { sampleRoutes } from '@hiredeck/contract';
import { eq, sql } from 'drizzle-orm';
import { jobs } from '../../db/schema/jobs';
import { within } from '../../db/scope';
import type { ServerModule } from '../../platform/module';
import { forbidden, notAllowed } from '../../platform/refusal';
import { readCandidate } from '../candidates/queries';
import { applyAs } from './apply';
import { makeApplicant, SAMPLE_JOBS } from './content';

export const sampleModule: ServerModule<typeof sampleRoutes> = {
  handlers: {
    async simulateApplicant(ctx) {
      if (!ctx.workspace.is_sample)
        throw forbidden('Applicants can be simulated only in the sample workspace.');
      const [job] = await ctx.db
        .select()
        .from(jobs)
        .where(within(ctx, jobs, eq(jobs.status, 'open')))
        .orderBy(sql`random()`)
        .limit(1);
      if (!job) throw notAllowed('no_open_job', 'Publish a job first.');
      const ad = Math.max(
        0,
        SAMPLE_JOBS.findIndex(({ title }) => title === job.title),
      );
      return readCandidate(ctx, await applyAs(ctx, job, makeApplicant(Math.random, ad)));
    },
  },
};
