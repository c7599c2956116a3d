import type { Candidate } from '@hiredeck/contract';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { problemOf } from '@/api';
import { PillTabs } from '@/components/PillTabs';
import { Column } from '@/components/Flow';
import { IsDetailPane, StackPage } from '@/components/StackPage';
import { EmptyView, FailureView, SkeletonView } from '@/components/StateViews';
import { useCandidate } from './api/useCandidate';
import { ActivityFeed } from './components/ActivityFeed';
import { CandidateActions } from './components/CandidateActions';
import { CandidateHeader } from './components/CandidateHeader';
import { ProfileSections } from './components/ProfileSections';

export function CandidateDetail({ id, embedded = false }: { id: string; embedded?: boolean }): ReactElement {
  const { t } = useTranslation('candidate');
  const { candidate, query } = useCandidate(id);
  const isGone = [400, 403, 404].includes(problemOf(query.error)?.status ?? 0);
  const unread =
    query.isError || query.isPaused ? <FailureView onRetry={() => void query.refetch()} /> : <SkeletonView />;
  return (
    <IsDetailPane value={embedded}>
      {candidate && !isGone ? (
        <CandidatePage key={candidate.id} candidate={candidate} onRefresh={query.refetch} />
      ) : (
        <StackPage title={t('title')} backTo="/candidates">
          {isGone ? <EmptyView icon={UserX} title={t('gone.title')} message={t('gone.message')} /> : unread}
        </StackPage>
      )}
    </IsDetailPane>
  );
}

function CandidatePage({
  candidate,
  onRefresh,
}: {
  candidate: Candidate;
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation('candidate');
  const [tab, setTab] = useState<'profile' | 'activity'>('profile');
  const tabs = (['profile', 'activity'] as const).map((value) => ({ value, label: t(value) }));
  const header = (
    <Column>
      <CandidateHeader candidate={candidate} />
      <PillTabs label={t('sections')} options={tabs} value={tab} onChange={setTab} />
    </Column>
  );
  return (
    <StackPage
      title={t('title')}
      backTo="/candidates"
      scroll={tab === 'profile'}
      onRefresh={onRefresh}
      toolbar={header}
      footer={<CandidateActions candidate={candidate} onNoteAdded={() => setTab('activity')} />}
    >
      {tab === 'profile' ? <ProfileSections candidate={candidate} /> : <ActivityFeed candidate={candidate} />}
    </StackPage>
  );
}
