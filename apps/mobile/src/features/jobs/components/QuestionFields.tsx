import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Column } from '@/components/Flow';
import { FormSegmented, FormText } from '@/components/FormFields';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/Rows';
import { Text } from '@/components/Text';
import type { JobForm } from '../model/jobValues';
import { RemovableEntry } from './RemovableEntry';

const ANSWER_TYPES = ['text', 'yes_no'] as const;

export function QuestionFields({ form: { control } }: { form: JobForm }): ReactElement {
  const { t } = useTranslation('jobs');
  const { fields, append, remove } = useFieldArray({ control, name: 'questions' });
  const problem = useFormState({ control }).errors.questions;
  const listError = problem?.root?.message ?? problem?.message;
  return (
    <Column>
      <SectionLabel>{t('questions.title')}</SectionLabel>
      <Text variant="secondary" tone="soft">
        {t('questions.hint')}
      </Text>
      {fields.map(({ id }, index) => {
        const name = t('questions.numbered', { number: index + 1 });
        return (
          <RemovableEntry
            key={id}
            name={name}
            onRemove={() => remove(index)}
            field={<FormText control={control} name={`questions.${index}.text`} label={name} />}
          >
            <FormSegmented
              control={control}
              name={`questions.${index}.type`}
              label={t('questions.answer')}
              options={ANSWER_TYPES.map((value) => ({ value, label: t(`questions.${value}`) }))}
            />
          </RemovableEntry>
        );
      })}
      {listError ? <Notice tone="bad" message={listError} /> : null}
      <Button
        variant="outlined"
        icon={Plus}
        label={t('questions.add')}
        onPress={() => append({ text: '', type: 'text' })}
      />
    </Column>
  );
}
