import type { Candidate } from '@hiredeck/contract';
import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { reportFailure } from '@/api';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Flow';
import { LinkRow, ValueRow } from '@/components/Rows';
import { SectionCard } from '@/components/SectionCard';
import { formatDayAndTime } from '@/lib/dates';
import { useStages } from '../api/useStages';
import { AnswersCard } from './AnswersCard';
import { CvCard } from './CvCard';
import { ScoreCard } from './ScoreCard';

function contact(scheme: 'mailto' | 'tel', address: string): void {
  Linking.openURL(`${scheme}:${encodeURIComponent(address).replace('%40', '@').replace(/^%2B/, '+')}`).catch(
    reportFailure,
  );
}

export function ProfileSections({ candidate }: { candidate: Candidate }): ReactElement {
  const { t } = useTranslation('candidate');
  const stages = useStages();
  const { email, phone, tags, linked } = candidate;
  return (
    <>
      {tags.length > 0 && (
        <Row wrap>
          {tags.map((tag) => (
            <Badge key={tag} label={tag} tone="blue" />
          ))}
        </Row>
      )}
      <ScoreCard candidate={candidate} />
      <SectionCard flush title={t('details.title')} icon={UserRound}>
        {email ? (
          <ValueRow label={t('details.email')} value={email} onPress={() => contact('mailto', email)} />
        ) : null}
        {phone ? (
          <ValueRow label={t('details.phone')} value={phone} onPress={() => contact('tel', phone)} />
        ) : null}
        <ValueRow label={t('details.source')} value={candidate.source} />
        <ValueRow label={t('details.applied')} value={formatDayAndTime(candidate.applied_at)} />
      </SectionCard>
      {candidate.answers.length > 0 && <AnswersCard candidate={candidate} />}
      <CvCard candidate={candidate} />
      {linked.length > 0 && (
        <SectionCard flush title={t('details.linked')} icon={Briefcase}>
          {linked.map(({ id, job_title, stage_id }) => (
            <LinkRow
              key={id}
              label={job_title}
              value={stages.find((stage) => stage.id === stage_id)?.name}
              onPress={() => router.push(`/candidate/${id}`)}
            />
          ))}
        </SectionCard>
      )}
    </>
  );
}
