import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call, reportFailure } from '@/api';
import { Button } from '@/components/Button';
import { Column } from '@/components/Flow';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/Rows';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { notYetListed, type JobForm } from '../model/jobValues';
import { RequirementEntry } from './RequirementEntry';

export function RequirementFields({ form, isNew }: { form: JobForm; isNew: boolean }): ReactElement {
  const { t } = useTranslation('jobs');
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'requirements' });
  const problem = useFormState({ control }).errors.requirements;
  const listError = problem?.root?.message ?? problem?.message;

  const suggest = useMutation({
    mutationFn: () => {
      const { title, description = '' } = form.getValues();
      return call('suggestJobRequirements', { body: { title, description } });
    },
    onSuccess: ({ items }) => {
      const added = notYetListed(items, form.getValues('requirements') ?? []);
      append(added, { shouldFocus: false });
      showToast({
        message:
          added.length > 0
            ? t('requirements.suggested', { count: added.length })
            : t('requirements.nothingNew'),
      });
    },
    onError: (error) => reportFailure(error, form),
  });

  return (
    <Column>
      <SectionLabel>{t('requirements.title')}</SectionLabel>
      <Text variant="secondary" tone="soft">
        {t(isNew ? 'requirements.hintWhenNew' : 'requirements.hint')}
      </Text>
      <Button
        variant="tinted"
        icon={Sparkles}
        label={t('requirements.suggest')}
        busy={suggest.isPending}
        onPress={() => suggest.mutate()}
      />
      {fields.map(({ id }, index) => (
        <RequirementEntry key={id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      {listError ? <Notice tone="bad" message={listError} /> : null}
      <Button
        variant="outlined"
        icon={Plus}
        label={t('requirements.add')}
        onPress={() => append({ label: '', terms: [], weight: 2, must_have: false, kind: 'any' })}
      />
    </Column>
  );
}
