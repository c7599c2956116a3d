import { compileRequirements, scoreFit } from '@hiredeck/fit';
import type { FitDigestRow } from '../../db/schema/fit';
import type { JobRow } from '../../db/schema/jobs';
import type { FitResult } from '../candidates/saveFit';

const NO_REQUIREMENTS = 'This job has no requirements to score against.';

export function unscored(job: JobRow, id: string, fit_reason: string): FitResult {
  const blank = { fit_score: null, fit_score_if_answered: null, fit_met: [], fit_missing_must_haves: [] };
  return { ...blank, id, fit_state: 'unscored', fit_reason, fit_version: job.requirements_version };
}

/** Prepares a job's requirements once, for scoring any number of its candidates. */
export function scorerFor(job: JobRow): (digest: FitDigestRow) => FitResult {
  const requirements = job.requirements.toSorted((a, b) => b.weight - a.weight);
  const weights = requirements.map(({ weight }) => weight);
  const creditsOf = compileRequirements(requirements);
  return ({ candidate_id: id, digest, answered, asked }) => {
    if (requirements.length === 0) return unscored(job, id, NO_REQUIREMENTS);
    const credits = creditsOf(digest);
    const isMet = (index: number): boolean => (credits[index] ?? 0) >= 1;
    return {
      id,
      fit_state: 'scored',
      fit_score: scoreFit({ weights, credits, answered, asked }),
      fit_score_if_answered: scoreFit({ weights, credits, answered: asked, asked }),
      fit_reason: null,
      fit_met: requirements.filter((_, index) => isMet(index)).map(({ label }) => label),
      fit_missing_must_haves: requirements
        .filter(({ must_have }, index) => must_have && !isMet(index))
        .map(({ label }) => label),
      fit_version: job.requirements_version,
    };
  };
}
