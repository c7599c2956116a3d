import type { CandidateSummary } from '@hiredeck/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';

const STRONG_FIT = 70;
const FAIR_FIT = 50;

export function FitBadge({
  candidate,
}: {
  candidate: Pick<CandidateSummary, 'fit_score' | 'fit_state'>;
}): ReactElement {
  const { t } = useTranslation('candidate');
  const { fit_score: score, fit_state: state } = candidate;
  if (score === null) return <Badge label={t(state === 'pending' ? 'fit.pending' : 'fit.unscored')} />;
  const belowStrong = score >= FAIR_FIT ? 'caution' : 'neutral';
  return <Badge label={t('fit.score', { score })} tone={score >= STRONG_FIT ? 'good' : belowStrong} />;
}
