import { z } from 'zod';
import { flag, id, repeated, wholeNumberParam } from '../core/fields';
import { pageOf, pageQuery } from '../core/lists';
import { defineRoutes } from '../core/route';
import { candidateSummary } from './candidates';
import { DEFAULT_THRESHOLD } from './requirements';

export const candidateFilter = z.object({
  job: repeated(id).optional(),
  stage: repeated(id).optional(),
  smart: flag.optional(),
  threshold: wholeNumberParam(0, 100).default(DEFAULT_THRESHOLD),
});

export const searchRoutes = defineRoutes({
  listCandidates: {
    method: 'GET',
    path: '/candidates',
    summary: 'List candidates; with `smart=1`, best fit first, without those under the threshold',
    access: 'member',
    query: candidateFilter.extend(pageQuery.shape),
    response: pageOf(candidateSummary).extend({
      unscored: z.array(candidateSummary).optional(),
      hidden_count: z.int().optional(),
    }),
  },
});
