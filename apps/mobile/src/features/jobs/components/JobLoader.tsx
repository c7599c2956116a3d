import type { Job } from '@hiredeck/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api';
import { StackPage } from '@/components/StackPage';
import { FailureView, SkeletonView } from '@/components/StateViews';
import { jobQuery } from '@/subjects/jobs/queries';

/** Shows a waiting or failed page until there is a job to hand to `children`. */
export function JobLoader({
  id,
  children,
}: {
  id: string;
  children: (job: Job) => ReactElement;
}): ReactElement {
  const { t } = useTranslation('jobs');
  const { data, error, isPaused, refetch } = useQuery(jobQuery(id));
  if (data) return children(data);
  return (
    <StackPage title={t('job')} backTo="/jobs">
      {error || isPaused ? (
        <FailureView message={error ? describeFailure(error) : undefined} onRetry={() => void refetch()} />
      ) : (
        <SkeletonView />
      )}
    </StackPage>
  );
}
