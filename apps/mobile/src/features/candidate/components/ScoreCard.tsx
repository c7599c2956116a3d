import type { Candidate, FitBreakdown } from '@hiredeck/contract';
import { useQuery } from '@tanstack/react-query';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readQuery } from '@/api';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Flow';
import { HighlightedText } from '@/components/HighlightedText';
import { Divider } from '@/components/Rows';
import { SectionCard } from '@/components/SectionCard';
import { FailureView, SkeletonView } from '@/components/StateViews';
import { Text } from '@/components/Text';

export function ScoreCard({ candidate }: { candidate: Candidate }): ReactElement {
  const { t } = useTranslation('candidate');
  const whyNone =
    candidate.fit_state === 'pending' ? t('fit.reading') : (candidate.fit_reason ?? t('fit.noScore'));
  return (
    <SectionCard title={t('fit.why')} icon={Target}>
      {candidate.fit_score === null ? <Text tone="soft">{whyNone}</Text> : <Breakdown id={candidate.id} />}
    </SectionCard>
  );
}

function Breakdown({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('candidate');
  const { data, isError, isPaused, refetch } = useQuery(readQuery('fit', 'explainScore', { params: { id } }));
  if (!data)
    return isError || isPaused ? (
      <FailureView compact onRetry={() => void refetch()} />
    ) : (
      <SkeletonView rows={2} />
    );
  if (!data.breakdown) return <Text tone="soft">{t('fit.reading')}</Text>;
  const { requirements, answers } = data.breakdown;
  return (
    <Column>
      {requirements.map(({ evidence, ...requirement }, position) => (
        <Column key={position}>
          <ScoreLine {...requirement}>
            {evidence.map(({ text, highlights }, index) => (
              <HighlightedText key={index} variant="secondary" text={text} ranges={highlights} />
            ))}
            {evidence.length === 0 && <Text variant="secondary">{t('fit.noEvidence')}</Text>}
          </ScoreLine>
          <Divider />
        </Column>
      ))}
      <ScoreLine label={t('fit.answers')} must_have={false} {...answers}>
        <Text variant="secondary">
          {answers.asked > 0
            ? t('fit.answered', { answered: answers.answered, asked: answers.asked })
            : t('fit.noQuestions')}
        </Text>
      </ScoreLine>
    </Column>
  );
}

type ScoreLineProps = Omit<FitBreakdown['requirements'][number], 'evidence'> & { children: ReactNode };

function ScoreLine({ label, must_have, points, max_points, children }: ScoreLineProps): ReactElement {
  const { t } = useTranslation('candidate');
  const shortTone = points > 0 ? 'caution' : 'soft';
  return (
    <Column gap="xs">
      <Row align="flex-start">
        <Row grow wrap>
          <Text weight="600" style={{ flexShrink: 1 }}>
            {label}
          </Text>
          {must_have && <Badge label={t('fit.mustHave')} tone={points > 0 ? 'neutral' : 'bad'} />}
        </Row>
        <Text weight="700" tone={points > 0 && points >= max_points ? 'good' : shortTone}>
          {t('fit.points', { points, max: max_points })}
        </Text>
      </Row>
      {children}
    </Column>
  );
}
