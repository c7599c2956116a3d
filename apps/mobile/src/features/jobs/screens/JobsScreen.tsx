import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { EmptyView } from '@/components/StateViews';
import { TabPage } from '@/components/TabPage';
import { useMayCall } from '@/session';
import { jobsQuery } from '@/subjects/jobs/queries';
import { JobHeading } from '../components/JobHeading';

export function JobsScreen(): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const jobs = useQuery(jobsQuery());
  const newJob = useMayCall('createJob')
    ? { icon: Plus, label: t('newJob'), onPress: () => router.push('/job-editor') }
    : undefined;
  return (
    <TabPage title={t('common:tabs.jobs')} action={newJob} scroll={false}>
      <PagedList
        items={jobs.data?.items ?? []}
        keyOf={({ id }) => id}
        source={jobs}
        renderItem={(job) => (
          <Card onPress={() => router.push(`/job/${job.id}`)}>
            <JobHeading job={job} />
          </Card>
        )}
        empty={
          <EmptyView
            icon={Briefcase}
            title={t('empty.title')}
            message={t(newJob ? 'empty.admin' : 'empty.manager')}
            action={newJob}
          />
        }
      />
    </TabPage>
  );
}
