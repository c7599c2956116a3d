import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/TabPage';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { describeFailure, readQuery, useOnlineWrite } from '@/api';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BarChart } from '@/components/charts/BarChart';
import { LineChart } from '@/components/charts/LineChart';
import { Column, Row } from '@/components/Flow';
import { Notice } from '@/components/Notice';
import { SectionCard } from '@/components/SectionCard';
import { SelectField } from '@/components/SelectField';
import { FailureView, SkeletonView } from '@/components/StateViews';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { formatDate, formatLongDate } from '@/lib/dates';
import { LocalModeMark, useAccount } from '@/session';
import { jobsQuery } from '@/subjects/jobs/queries';

function CountCard({
  label,
  count,
  onPress,
}: {
  label: string;
  count: number;
  onPress: () => void;
}): ReactElement {
  return (
    <Column grow>
      <Card onPress={onPress}>
        <Text variant="display">{count}</Text>
        <Text variant="secondary">{label}</Text>
      </Card>
    </Column>
  );
}

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  const { member, workspace } = useAccount();
  const [job, setJob] = useState('');
  const jobs = useQuery(jobsQuery()).data?.items ?? [];
  const { data, error, refetch } = useQuery(
    readQuery('dashboard', 'getDashboard', { query: { job: job || undefined } }),
  );
  const simulate = useOnlineWrite('simulateApplicant', {
    onSuccess: ({ first_name: name }) => showToast({ message: t('applied', { name }), tone: 'good' }),
  });
  const openJobs = (): void => router.navigate('/jobs');
  const openList = (stage = ''): void => router.navigate({ pathname: '/candidates', params: { job, stage } });
  return (
    <TabPage
      title={member.name}
      eyebrow={formatLongDate(new Date())}
      leading={<Avatar filled name={member.name} />}
      actions={<LocalModeMark />}
      onRefresh={refetch}
    >
      <Column>
        {jobs.length > 0 && (
          <SelectField
            label={t('job')}
            value={job}
            onChange={setJob}
            options={[
              { value: '', label: t('allJobs') },
              ...jobs.map(({ id, title }) => ({ value: id, label: title })),
            ]}
          />
        )}
        {!data &&
          (error ? (
            <FailureView message={describeFailure(error)} onRetry={() => void refetch()} />
          ) : (
            <SkeletonView />
          ))}
        {data && (
          <>
            <Row gap="md">
              <CountCard label={t('openJobs')} count={data.open_jobs} onPress={openJobs} />
              <CountCard label={t('candidates')} count={data.candidates} onPress={() => openList()} />
            </Row>
            {member.role === 'admin' && data.open_jobs + data.candidates === 0 && (
              <Notice message={t('start')} action={{ label: t('toJobs'), onPress: openJobs }} />
            )}
            {workspace.is_sample && (
              <Button
                variant="tinted"
                label={t('simulate')}
                busy={simulate.isPending}
                onPress={() => simulate.mutate({})}
              />
            )}
            <SectionCard title={t('stages')}>
              <BarChart
                bars={data.stages.map(({ stage_id, name, count }) => ({
                  key: stage_id,
                  label: name,
                  value: count,
                  onPress: () => openList(stage_id),
                }))}
              />
            </SectionCard>
            <SectionCard title={t('recent')}>
              <LineChart
                label={t('recent')}
                points={data.applications.map(({ date, count }) => ({
                  label: formatDate(date),
                  value: count,
                }))}
              />
            </SectionCard>
          </>
        )}
      </Column>
    </TabPage>
  );
}
