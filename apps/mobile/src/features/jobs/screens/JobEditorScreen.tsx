import { employmentType, SHORTEST_PUBLISHED_DESCRIPTION, type Job } from '@hiredeck/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormMultiSelect, FormSelect, FormText } from '@/components/FormFields';
import { FormPage } from '@/components/FormPage';
import { useMayCall } from '@/session';
import { usePeopleChoices } from '@/subjects/members/PersonPicker';
import { JobLoader } from '../components/JobLoader';
import { QuestionFields } from '../components/QuestionFields';
import { RequirementFields } from '../components/RequirementFields';
import { useJobForm } from '../hooks/useJobForm';

export function JobEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const mayEdit = useMayCall(id ? 'changeJob' : 'createJob');
  if (!mayEdit) return <Redirect href="/jobs" />;
  return id ? <JobLoader id={id}>{(job) => <JobEditor key={job.id} job={job} />}</JobLoader> : <JobEditor />;
}

function JobEditor({ job }: { job?: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const { form, submit, busy } = useJobForm(job);
  const people = usePeopleChoices();
  const {
    control,
    formState: { isDirty, errors },
  } = form;
  return (
    <FormPage
      title={t(job ? 'editJob' : 'newJob')}
      submitLabel={job ? undefined : t('saveDraft')}
      backTo="/jobs"
      dirty={isDirty}
      busy={busy}
      error={Object.keys(errors).length > 0 ? t('checkFields') : undefined}
      onSubmit={submit}
    >
      <FormText control={control} name="title" label={t('fields.title')} />
      <FormText optional control={control} name="department" label={t('fields.department')} />
      <FormText optional control={control} name="location" label={t('fields.location')} />
      <FormSelect
        control={control}
        name="employment_type"
        label={t('fields.employment')}
        options={employmentType.options.map((value) => ({ value, label: t(`employment.${value}`) }))}
      />
      <FormText
        multiline
        control={control}
        name="description"
        label={t('fields.description')}
        hint={t('fields.descriptionHint', { least: SHORTEST_PUBLISHED_DESCRIPTION })}
      />
      <FormMultiSelect
        optional
        control={control}
        name="manager_ids"
        label={t('fields.managers')}
        hint={t('fields.managersHint')}
        options={people}
      />
      <QuestionFields form={form} />
      <RequirementFields form={form} isNew={!job} />
    </FormPage>
  );
}
