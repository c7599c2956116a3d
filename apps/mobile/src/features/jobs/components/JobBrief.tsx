import type { Job } from '@hiredeck/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Flow';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useMembers } from '@/subjects/members/queries';

/** What the job asks for, and who hires for it. */
export function JobBrief({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const managers = useMembers().filter(({ id }) => job.manager_ids.includes(id));
  return (
    <>
      <SectionCard title={t('requirements.title')}>
        <Column>
          {job.requirements.length === 0 && <Text tone="soft">{t('requirements.none')}</Text>}
          {job.requirements.map(({ label, terms, weight, must_have }) => (
            <Row key={label} align="flex-start">
              <Column grow gap="xxs">
                <Text weight="600">{label}</Text>
                {terms.length > 0 && (
                  <Text variant="secondary" tone="soft" numberOfLines={2}>
                    {terms.join(', ')}
                  </Text>
                )}
              </Column>
              {must_have && <Badge tone="accent" label={t('requirements.mustHave')} />}
              <Badge label={t('requirements.weighs', { weight })} />
            </Row>
          ))}
        </Column>
      </SectionCard>
      {job.description !== '' && (
        <SectionCard title={t('fields.description')}>
          <Text selectable>{job.description}</Text>
        </SectionCard>
      )}
      {job.questions.length > 0 && (
        <SectionCard title={t('questions.title')}>
          <Column>
            {job.questions.map(({ id, text, type }) => (
              <Column key={id} gap="xxs">
                <Text>{text}</Text>
                <Text variant="secondary" tone="soft">
                  {t(`questions.${type}`)}
                </Text>
              </Column>
            ))}
          </Column>
        </SectionCard>
      )}
      {managers.length > 0 && (
        <SectionCard title={t('fields.managers')}>
          <Text>{managers.map(({ name }) => name).join(', ')}</Text>
        </SectionCard>
      )}
    </>
  );
}
