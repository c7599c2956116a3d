import type { Job } from '@hiredeck/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refresh, useOnlineWrite } from '@/api';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { askToConfirm } from '@/components/confirm';
import { StackPage } from '@/components/StackPage';
import { showToast } from '@/components/toast';
import { useMayCall } from '@/session';
import { JobBrief } from '../components/JobBrief';
import { JobHeading } from '../components/JobHeading';
import { JobLoader } from '../components/JobLoader';
import { PipelineCounts } from '../components/PipelineCounts';
import { Postings } from '../components/Postings';
import { PublishSheet } from '../components/PublishSheet';

export function JobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <JobLoader id={id}>{(job) => <JobPage job={job} />}</JobLoader>;
}

function JobPage({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const [isPublishing, setPublishing] = useState(false);
  const mayEdit = useMayCall('changeJob');
  const mayPublish = useMayCall('publishJob') && job.status !== 'closed';
  const mayClose = useMayCall('closeJob') && job.status !== 'closed';
  const close = useOnlineWrite('closeJob', { onSuccess: () => showToast({ message: t('close.done') }) });

  async function askToClose(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('close.title'),
      message: t('close.message'),
      confirmLabel: t('close.action'),
      destructive: true,
    });
    if (confirmed) close.mutate({ params: { id: job.id } });
  }

  return (
    <StackPage
      title={t('job')}
      backTo="/jobs"
      onRefresh={() => refresh()}
      footer={
        mayEdit && (
          <ActionBar>
            <Button
              grow
              variant="outlined"
              label={t('common:edit')}
              onPress={() => router.push(`/job-editor?id=${job.id}`)}
            />
            {mayPublish && <Button grow label={t('publish.action')} onPress={() => setPublishing(true)} />}
          </ActionBar>
        )
      }
    >
      <Card>
        <JobHeading large job={job} />
      </Card>
      <Postings job={job} />
      <PipelineCounts job={job} />
      <JobBrief job={job} />
      {mayClose && (
        <Button
          variant="danger"
          label={t('close.action')}
          busy={close.isPending}
          onPress={() => void askToClose()}
        />
      )}
      {mayPublish && <PublishSheet job={job} visible={isPublishing} onClose={() => setPublishing(false)} />}
    </StackPage>
  );
}
