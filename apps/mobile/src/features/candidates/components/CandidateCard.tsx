import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flow';
import { PendingMark } from '@/components/PendingMark';
import { Text } from '@/components/Text';
import { useIsPending } from '@/offline';
import { FitBadge, fullName } from '@/subjects/candidates';
import { stagesQuery } from '@/subjects/stages/queries';
import type { ListedCandidate } from '../hooks/useCandidateList';

const TOP_MATCHES = 3;
const STAGE_TONES = { open: 'accent', hired: 'good', rejected: 'bad' } as const;

interface CandidateCardProps {
  candidate: ListedCandidate;
  selected: boolean;
  onOpen: (id: string) => void;
}

export function CandidateCard({ candidate, selected, onOpen }: CandidateCardProps): ReactElement {
  const { t } = useTranslation('candidates');
  const stage = useQuery(stagesQuery()).data?.items.find(({ id }) => id === candidate.stage_id);
  const isPending = useIsPending(candidate.id);
  const name = fullName(candidate);
  const missing = candidate.fit_missing_must_haves;
  // Short labels name skills, which tell people apart; long ones name the occupation, which most share.
  const matches = [...candidate.fit_met].sort((a, b) => a.length - b.length);
  const summary = matches.slice(0, TOP_MATCHES).join(' · ') || candidate.fit_reason;
  return (
    <Card
      testID="candidate-card"
      selected={selected}
      onPress={candidate.isUnsent ? undefined : () => onOpen(candidate.id)}
    >
      <Row gap="md" align="flex-start">
        <Avatar name={name} size={44} />
        <Column gap="xs" grow>
          <Row align="flex-start">
            <Column gap="xs" grow>
              <Text variant="heading" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="secondary" tone="soft" numberOfLines={1}>
                {candidate.job_title}
              </Text>
            </Column>
            <Column gap="xs" align="flex-end">
              {!candidate.isUnsent && <FitBadge candidate={candidate} />}
              {stage && <Badge label={stage.name} tone={STAGE_TONES[stage.kind]} style={{ maxWidth: 130 }} />}
            </Column>
          </Row>
          {summary ? (
            <Text variant="secondary" tone={candidate.fit_met.length > 0 ? 'good' : 'soft'} numberOfLines={2}>
              {summary}
            </Text>
          ) : null}
          {missing.length > 0 && (
            <Text variant="secondary" tone="caution" numberOfLines={2}>
              {t('missing', { labels: missing.join(', ') })}
            </Text>
          )}
          {isPending && <PendingMark />}
        </Column>
      </Row>
    </Card>
  );
}
