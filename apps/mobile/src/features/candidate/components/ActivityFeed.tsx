import type { ActivityItem, Candidate } from '@hiredeck/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf, pagedQuery } from '@/api';
import { PagedList } from '@/components/PagedList';
import { EmptyView } from '@/components/StateViews';
import { useQueuedWrites } from '@/offline';
import { useMe } from '@/session';
import { ActivityCard } from './ActivityCard';

export function ActivityFeed({ candidate }: { candidate: Candidate }): ReactElement {
  const { t } = useTranslation('candidate');
  const me = useMe();
  const feed = useInfiniteQuery(
    pagedQuery('activity', 'listActivity', { params: { id: candidate.id }, query: {} }),
  );
  const saved = itemsOf(feed.data);
  const queued = useQueuedWrites(['addNote'], feed).flatMap(
    ({ request: { body: note }, queuedAt }): ActivityItem[] => {
      const { id, candidate_id, body } = note;
      const isListed = saved.some((item) => item.kind === 'note' && item.note_id === id);
      if (!id || candidate_id !== candidate.id || isListed) return [];
      return [
        {
          kind: 'note',
          id,
          note_id: id,
          body,
          actor_name: me.name,
          created_at: new Date(queuedAt).toISOString(),
        },
      ];
    },
  );
  // Repeats from before the last adoption are either in use or superseded.
  const adoptedAt = saved.find(({ kind }) => kind === 'repeat_adopted')?.created_at ?? '';
  return (
    <PagedList
      source={feed}
      items={[...queued.reverse(), ...saved]}
      keyOf={(item) => item.id}
      renderItem={(item) => (
        <ActivityCard candidate={candidate} item={item} mayAdopt={item.created_at > adoptedAt} />
      )}
      empty={<EmptyView title={t('feed.empty')} message={t('feed.emptyMessage')} />}
    />
  );
}
