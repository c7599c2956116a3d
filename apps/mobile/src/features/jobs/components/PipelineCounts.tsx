import type { Job } from '@hiredeck/contract';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup } from '@/components/Rows';
import { stagesQuery } from '@/subjects/stages/queries';

export function PipelineCounts({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const stages = useQuery(stagesQuery()).data?.items ?? [];
  const openList = (filter?: { stage: string }): void =>
    router.dismissTo({ pathname: '/candidates', params: { job: job.id, ...filter } });
  return (
    <RowGroup title={t('pipeline.title')}>
      <LinkRow label={t('pipeline.all')} value={String(job.applicant_count)} onPress={() => openList()} />
      {stages.map(({ id, name }) => (
        <LinkRow
          key={id}
          label={name}
          value={String(job.stage_counts[id] ?? 0)}
          onPress={() => openList({ stage: id })}
        />
      ))}
    </RowGroup>
  );
}
