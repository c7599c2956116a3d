import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Column } from '@/components/Flow';
import { StackPage } from '@/components/StackPage';
import { EmptyView } from '@/components/StateViews';
import { useIsOnline } from '@/offline';
import { replayNow, useOutbox } from '@/offline/outbox';
import { sendable } from '@/offline/queue/entry';
import { UnsentCard } from '../components/UnsentCard';

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation('outbox');
  const online = useIsOnline();
  const entries = useOutbox((outbox) => outbox.entries);
  const free = new Set(sendable(entries));
  const cards = entries.flatMap((entry) => {
    if (entry.state === 'sent') return [];
    const blocked = entry.state === 'waiting' && !free.has(entry);
    return <UnsentCard key={entry.id} entry={entry} state={blocked ? 'blocked' : entry.state} />;
  });
  const footer = online && free.size > 0 && (
    <ActionBar>
      <Button grow label={t('sendNow')} onPress={() => void replayNow()} />
    </ActionBar>
  );

  return (
    <StackPage title={t('title')} count={cards.length || undefined} footer={footer}>
      {cards.length > 0 ? (
        <Column>{cards}</Column>
      ) : (
        <EmptyView icon={CloudCheck} tone="good" title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
    </StackPage>
  );
}
