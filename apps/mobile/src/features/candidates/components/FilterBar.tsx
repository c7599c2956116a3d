import { LIMITS } from '@hiredeck/contract';
import { useQuery } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TagIcon from 'lucide-react-native/icons/tag';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/Chip';
import { Column, Row } from '@/components/Flow';
import { OptionSheet } from '@/components/OptionSheet';
import { PillTabs } from '@/components/PillTabs';
import { SearchField } from '@/components/SearchField';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { toggled } from '@/lib/lists';
import { useDebounced } from '@/lib/useDebounced';
import { jobsQuery } from '@/subjects/jobs/queries';
import { stagesQuery } from '@/subjects/stages/queries';
import type { FilterControl } from '../hooks/useListFilters';
import { useTags } from '../hooks/useTags';

const ALL = 'all';

/** A value that follows each keystroke or drag, and is committed once it rests. */
function useDraft<Value>(value: Value, commit: (value: Value) => void): [Value, (value: Value) => void] {
  const [draft, setDraft] = useState(value);
  const [seen, setSeen] = useState(value);
  const rested = useDebounced(draft);
  if (value !== seen) {
    setSeen(value);
    if (value !== rested) setDraft(value);
  }
  const onRest = useEffectEvent((next: Value): void => {
    if (next !== value) commit(next);
  });
  useEffect(() => onRest(rested), [rested]);
  return [draft, setDraft];
}

export function FilterBar({ filters, change }: FilterControl): ReactElement {
  const { t } = useTranslation('candidates');
  const jobs = useQuery(jobsQuery()).data?.items ?? [];
  const stages = useQuery(stagesQuery()).data?.items ?? [];
  const tags = useTags();
  const [isPickingJob, setPickingJob] = useState(false);
  const [search, setSearch] = useDraft(filters.q, (q) => change({ q }));
  const [threshold, setThreshold] = useDraft(filters.threshold, (next) => change({ threshold: next }));
  const jobLabel = filters.job
    ? (jobs.find(({ id }) => id === filters.job)?.title ?? t('job'))
    : t('allJobs');
  return (
    <>
      <SearchField
        label={t('search')}
        value={search}
        onChangeText={setSearch}
        maxLength={LIMITS.searchCharacters}
      />
      <ChipRow>
        <Chip
          icon={Sparkles}
          label={t('smart.label')}
          selected={filters.smart}
          onPress={() => change({ smart: !filters.smart })}
        />
        {filters.unscoredOnly && (
          <Chip label={t('smart.onlyUnscored')} onRemove={() => change({ unscoredOnly: false })} />
        )}
        <Chip opens label={jobLabel} selected={Boolean(filters.job)} onPress={() => setPickingJob(true)} />
        {tags.map(({ id, name }) => (
          <Chip
            key={id}
            icon={TagIcon}
            label={name}
            selected={filters.tags.includes(id)}
            onPress={() => change({ tags: toggled(filters.tags, id) })}
          />
        ))}
      </ChipRow>
      <PillTabs
        label={t('stage')}
        options={[
          { value: ALL, label: t('allStages') },
          ...stages.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filters.stage ?? ALL}
        onChange={(stage) => change({ stage: stage === ALL ? undefined : stage })}
      />
      {filters.smart && !filters.unscoredOnly && (
        <Row gap="md">
          <Column style={{ gap: 0, minWidth: 110 }}>
            <Text variant="caption" tone="soft">
              {t('smart.threshold')}
            </Text>
            <Text variant="heading" tone="accent">
              {t('smart.atLeast', { threshold })}
            </Text>
          </Column>
          <Column grow>
            <Slider label={t('smart.threshold')} value={threshold} onChange={setThreshold} />
          </Column>
        </Row>
      )}
      <OptionSheet
        visible={isPickingJob}
        onClose={() => setPickingJob(false)}
        title={t('job')}
        options={[
          { value: ALL, label: t('allJobs') },
          ...jobs.map(({ id, title, location }) => ({ value: id, label: title, detail: location })),
        ]}
        value={filters.job ?? ALL}
        onChange={(job) => change({ job: job === ALL ? undefined : job })}
      />
    </>
  );
}
