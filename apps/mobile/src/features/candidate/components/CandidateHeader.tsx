import type { Candidate, Stage } from '@hiredeck/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Flow';
import { OptionSheet } from '@/components/OptionSheet';
import { PendingMark } from '@/components/PendingMark';
import { Text } from '@/components/Text';
import { useIsPending } from '@/offline';
import { FitBadge, fullName } from '@/subjects/candidates';
import { useStages } from '../api/useStages';
import { moveAndTell } from '../api/writes';
import { RejectSheet } from './RejectSheet';

const STAGE_TONES = { open: 'accent', hired: 'good', rejected: 'bad' } as const;

export function CandidateHeader({ candidate }: { candidate: Candidate }): ReactElement {
  const { t } = useTranslation('candidate');
  const stages = useStages();
  const isPending = useIsPending(candidate.id);
  const [isPicking, setPicking] = useState(false);
  const [rejectedStage, setRejectedStage] = useState<Stage>();
  const current = stages.find(({ id }) => id === candidate.stage_id);
  const pick = (stage: Stage): void => {
    if (stage === current) return;
    if (stage.kind === 'rejected') setRejectedStage(stage);
    else moveAndTell(candidate, stage);
  };

  return (
    <Column gap="sm">
      <Row gap="md">
        <Avatar name={fullName(candidate)} size={56} />
        <Column grow gap="xxs">
          <Text role="heading" aria-level={2} variant="title" numberOfLines={2}>
            {fullName(candidate)}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {candidate.job_title}
          </Text>
        </Column>
        <Column>
          <FitBadge candidate={candidate} />
        </Column>
      </Row>
      <Row wrap>
        <Text variant="secondary">{t('move.stage')}</Text>
        <Chip
          opens
          label={current?.name ?? t('move.title')}
          tone={STAGE_TONES[current?.kind ?? 'open']}
          onPress={() => setPicking(true)}
        />
        {candidate.rejected_reason ? (
          <Text variant="secondary">{t('reject.reason', { reason: candidate.rejected_reason })}</Text>
        ) : null}
        {isPending && (
          <Column>
            <PendingMark />
          </Column>
        )}
      </Row>
      <OptionSheet
        visible={isPicking}
        title={t('move.title')}
        options={stages.map((stage) => ({ value: stage.id, label: stage.name }))}
        value={candidate.stage_id}
        onChange={(id) => stages.filter((stage) => stage.id === id).forEach(pick)}
        onClose={() => setPicking(false)}
      />
      {rejectedStage && (
        <RejectSheet
          candidate={candidate}
          stage={rejectedStage}
          onClose={() => setRejectedStage(undefined)}
        />
      )}
    </Column>
  );
}
