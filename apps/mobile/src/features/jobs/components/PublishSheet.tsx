import { CAREERS_CHANNEL, SHORTEST_PUBLISHED_DESCRIPTION, type Job } from '@hiredeck/contract';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnlineWrite } from '@/api';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { CheckRow } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { FailureView, SkeletonView } from '@/components/StateViews';
import { toggled } from '@/lib/lists';
import { channelsQuery } from '../api/queries';

interface PublishSheetProps {
  job: Job;
  visible: boolean;
  onClose: () => void;
}

export function PublishSheet({ job, visible, onClose }: PublishSheetProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { data, isError, isPaused, refetch } = useQuery(channelsQuery());
  const [channels, setChannels] = useState([CAREERS_CHANNEL]);
  const publish = useOnlineWrite('publishJob', { onSuccess: onClose });
  const isTooShort = job.description.length < SHORTEST_PUBLISHED_DESCRIPTION;
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('publish.title')}
      subtitle={t('publish.subtitle')}
      footer={
        <Button
          label={t('publish.action')}
          busy={publish.isPending}
          disabled={isTooShort || !data || channels.length === 0}
          onPress={() => publish.mutate({ params: { id: job.id }, body: { channels } })}
        />
      }
    >
      {isTooShort && (
        <Notice tone="caution" message={t('publish.tooShort', { least: SHORTEST_PUBLISHED_DESCRIPTION })} />
      )}
      {!data &&
        (isError || isPaused ? (
          <FailureView compact onRetry={() => void refetch()} />
        ) : (
          <SkeletonView rows={2} />
        ))}
      {data?.items.map(({ id, name, simulated }) => (
        <CheckRow
          bare
          key={id}
          label={name}
          detail={simulated ? t('publish.simulated') : undefined}
          checked={channels.includes(id)}
          onChange={() => setChannels(toggled(channels, id))}
        />
      ))}
    </Sheet>
  );
}
