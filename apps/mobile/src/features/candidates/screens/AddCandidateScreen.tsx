import { contactInput, LIMITS } from '@hiredeck/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { newId, pickDocuments, reportFailure, type LocalFile } from '@/api';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { Column } from '@/components/Flow';
import { FormSelect, FormText } from '@/components/FormFields';
import { FormPage } from '@/components/FormPage';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { goBack } from '@/lib/goBack';
import { enqueue } from '@/offline';
import { fullName } from '@/subjects/candidates';
import { jobsQuery } from '@/subjects/jobs/queries';
import { CV_TYPES } from '@/subjects/candidates/cvTypes';

export function AddCandidateScreen(): ReactElement {
  const { t } = useTranslation('candidates');
  const { job = '' } = useLocalSearchParams<{ job?: string }>();
  const jobs = useQuery(jobsQuery()).data?.items;
  const [file, setFile] = useState<LocalFile>();
  const form = useForm({
    resolver: zodResolver(contactInput.extend({ job_id: z.uuid(t('add.chooseJob')) })),
    defaultValues: { first_name: '', last_name: '', email: '', phone: '', job_id: job },
  });
  const { control, formState } = form;

  const attach = (): void =>
    void pickDocuments({ types: CV_TYPES }).then(([picked]) => setFile(picked), reportFailure);
  const submit = form.handleSubmit(async (values) => {
    const id = newId();
    const name = fullName(values);
    try {
      const { outcome } = await enqueue(
        'addCandidate',
        { body: { ...values, id, email: values.email ?? undefined, phone: values.phone ?? undefined } },
        {
          label: t('add.queued', { name }),
          records: [id],
          text: [name, values.email, values.phone].filter(Boolean).join('\n'),
          file,
        },
      );
      goBack('/candidates');
      void outcome.then((answer) => {
        if (answer.status === 'waiting') showToast({ message: t('add.waiting', { name }) });
        if (answer.status === 'sent')
          showToast({ message: t(answer.result.id === id ? 'add.added' : 'add.repeat', { name }) });
      });
    } catch (error) {
      reportFailure(error, form);
    }
  });

  return (
    <FormPage
      title={t('add.title')}
      submitLabel={t('add.title')}
      backTo="/candidates"
      dirty={formState.isDirty || file !== undefined}
      busy={formState.isSubmitting}
      onSubmit={submit}
    >
      {jobs?.length === 0 && <Notice tone="caution" message={t('add.noJobs')} />}
      <FormText control={control} name="first_name" kind="name" label={t('add.firstName')} />
      <FormText control={control} name="last_name" kind="name" label={t('add.lastName')} optional />
      <FormText control={control} name="email" kind="email" label={t('add.email')} optional />
      <FormText control={control} name="phone" kind="phone" label={t('add.phone')} optional />
      <FormSelect
        control={control}
        name="job_id"
        label={t('job')}
        options={(jobs ?? []).map(({ id, title, location }) => ({
          value: id,
          label: title,
          detail: location,
        }))}
      />
      <Column gap="xs">
        {file ? (
          <ChipRow wrap>
            <Chip icon={Paperclip} label={file.name} onRemove={() => setFile(undefined)} />
          </ChipRow>
        ) : (
          <Button variant="outlined" icon={Paperclip} label={t('add.attach')} onPress={attach} />
        )}
        <Text variant="secondary" tone="soft">
          {t('add.cvHint', { megabytes: LIMITS.cvBytes / 2 ** 20 })}
        </Text>
      </Column>
    </FormPage>
  );
}
