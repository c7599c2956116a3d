import { CAREERS_CHANNEL, type Job, type Posting } from '@hiredeck/contract';
import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { describeFailure, reportFailure, useOnlineWrite } from '@/api';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flow';
import { Notice } from '@/components/Notice';
import { SectionCard } from '@/components/SectionCard';
import { FailureView } from '@/components/StateViews';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { useMayCall } from '@/session';
import { channelsQuery, postingsQuery } from '../api/queries';

const STATE_TONES = { pending: 'caution', live: 'good', failed: 'bad', removed: 'neutral' } as const;

export function Postings({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation('jobs');
  const { data, error, refetch } = useQuery(postingsQuery(job.id));
  if (job.status === 'draft') return <Notice message={t('postings.draft')} />;
  if (!data)
    return error && <FailureView compact message={describeFailure(error)} onRetry={() => void refetch()} />;
  if (data.items.length === 0) return null;
  return (
    <SectionCard
      title={t('postings.title')}
      needsAction={job.status === 'open' && data.items.some(({ state }) => state === 'failed')}
    >
      <Column gap="lg">
        {data.items.map((posting) => (
          <PostingLine key={posting.id} posting={posting} isOpen={job.status === 'open'} />
        ))}
      </Column>
    </SectionCard>
  );
}

function PostingLine({ posting, isOpen }: { posting: Posting; isOpen: boolean }): ReactElement {
  const { t } = useTranslation('jobs');
  const { channel, state, url } = posting;
  const mayPublish = useMayCall('publishJob');
  const channels = useQuery({ ...channelsQuery(), enabled: mayPublish }).data?.items;
  const name =
    channels?.find(({ id }) => id === channel)?.name ??
    (channel === CAREERS_CHANNEL ? t('postings.careers') : channel);
  const retry = useOnlineWrite('publishJob');

  async function copyLink(): Promise<void> {
    if (await setStringAsync(url)) showToast({ message: t('postings.copied') });
  }

  return (
    <Column gap="sm">
      <Row>
        <Column grow>
          <Text weight="600">{name}</Text>
        </Column>
        <Badge label={t(`postings.state.${state}`)} tone={STATE_TONES[state]} />
      </Row>
      {state === 'failed' && posting.error ? (
        <Text variant="secondary" tone="bad">
          {posting.error}
        </Text>
      ) : null}
      {state === 'failed' && mayPublish && isOpen && (
        <Button
          compact
          variant="tinted"
          label={t('postings.retry')}
          busy={retry.isPending}
          onPress={() => retry.mutate({ params: { id: posting.job_id }, body: { channels: [channel] } })}
        />
      )}
      {state === 'live' && (
        <Row wrap>
          <Button
            compact
            variant="tinted"
            icon={ExternalLink}
            label={t('postings.open')}
            onPress={() => void Linking.openURL(url).catch(reportFailure)}
          />
          <Button
            compact
            variant="outlined"
            icon={Copy}
            label={t('postings.copy')}
            onPress={() => void copyLink().catch(reportFailure)}
          />
        </Row>
      )}
    </Column>
  );
}
