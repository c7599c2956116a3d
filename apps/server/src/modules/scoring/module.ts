import { wholeList, type fitRoutes } from '@hiredeck/contract';
import { explainFit, suggestRequirements } from '@hiredeck/fit';
import { candidates } from '../../db/schema/candidates';
import { jobs } from '../../db/schema/jobs';
import { findVisible } from '../../db/scope';
import { enqueue } from '../../platform/background';
import { listen, type HistoryEvent } from '../../platform/events';
import type { ServerModule } from '../../platform/module';
import { materialOf } from './application';
import { readCvs, readScans, rescoreJobs, scoreCandidates } from './jobs';

function targetOf({ workspace_id, subject_id }: HistoryEvent): { workspace_id: string; id: string } {
  return { workspace_id, id: subject_id };
}

export const scoringModule: ServerModule<typeof fitRoutes> = {
  handlers: {
    suggestJobRequirements: async (_, { body }) => wholeList(suggestRequirements(body)),
    async explainScore(ctx, { params }) {
      const candidate = await findVisible(ctx, candidates, params.id, 'candidate');
      if (candidate.fit_state !== 'scored') return { breakdown: null };
      const { requirements } = await findVisible(ctx, jobs, candidate.job_id, 'job');
      const explained = explainFit({ ...(await materialOf(ctx, candidate)), requirements });
      return {
        breakdown: {
          score: explained.score,
          requirements: explained.requirements.map((one, index) => ({
            ...one,
            max_points: one.maxPoints,
            must_have: requirements[index]?.must_have ?? false,
          })),
          answers: { ...explained.answers, max_points: explained.answers.maxPoints },
        },
      };
    },
  },
  listeners: [
    listen(
      [
        'candidate.applied',
        'candidate.edited',
        'candidate.cv_replaced',
        'candidate.answered',
        'candidate.repeat_adopted',
      ],
      (ctx, raised) => enqueue(ctx, scoreCandidates, raised.map(targetOf)),
    ),
    listen(['job.requirements_changed'], (ctx, raised) => enqueue(ctx, rescoreJobs, raised.map(targetOf))),
  ],
  jobs: [scoreCandidates, readCvs, readScans, rescoreJobs],
};
