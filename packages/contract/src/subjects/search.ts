import { z } from 'zod';
import { flag, id, repeated, text, wholeNumberParam } from '../core/fields';
import { LIMITS } from '../core/limits';
import { pageOf, pageQuery } from '../core/lists';
import { defineRoutes } from '../core/route';
import { tagName } from '../rules/tagName';
import { candidateSummary } from './candidates';
import { DEFAULT_THRESHOLD } from './requirements';

export const candidateFilter = z.object({
  job: repeated(id).optional(),
  stage: repeated(id).optional(),
  tag: repeated(tagName).optional(),
  /** Words that must all be in the name, email address or phone number. */
  q: text(0, LIMITS.searchCharacters).optional(),
  smart: flag.optional(),
  unscored_only: flag.optional(),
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
      /** `unscored` holds the newest 50; `unscored_only=1` pages through them all. */
      unscored_count: z.int().optional(),
      hidden_count: z.int().optional(),
      /** How many of the hidden would pass if they answered the screening questions. */
      would_pass_with_answers: z.int().optional(),
    }),
  },
});
