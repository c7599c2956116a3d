import type { JobSummary } from '@hiredeck/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Flow';
import { Text } from '@/components/Text';

const STATUS_TONES = { draft: 'caution', open: 'good', closed: 'neutral' } as const;

export function JobHeading({ job, large }: { job: JobSummary; large?: boolean }): ReactElement {
  const { t } = useTranslation('jobs');
  const facts = [job.department, job.location, t(`employment.${job.employment_type}`)];
  return (
    <Column gap="sm">
      <Column gap="xxs">
        <Text variant={large ? 'title' : 'heading'}>{job.title}</Text>
        <Text variant="secondary" tone="soft">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Row wrap>
        <Badge label={t(`status.${job.status}`)} tone={STATUS_TONES[job.status]} />
        <Text variant="label" tone="soft">
          {t('applicants', { count: job.applicant_count })}
        </Text>
      </Row>
    </Column>
  );
}
