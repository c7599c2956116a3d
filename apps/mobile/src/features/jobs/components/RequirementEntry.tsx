import { useState, type ReactElement } from 'react';
import { useController, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSegmented, FormSwitch, FormText } from '@/components/FormFields';
import { TextField } from '@/components/TextField';
import { splitTerms, type JobForm } from '../model/jobValues';
import { RemovableEntry } from './RemovableEntry';

const WEIGHTS = [1, 2, 3].map((value) => ({ value, label: String(value) }));

interface RequirementEntryProps {
  form: JobForm;
  index: number;
  onRemove: () => void;
}

export function RequirementEntry({
  form: { control, getValues },
  index,
  onRemove,
}: RequirementEntryProps): ReactElement {
  const { t } = useTranslation('jobs');
  const path = `requirements.${index}` as const;
  const name = t('requirements.numbered', { number: index + 1 });
  const terms = useController({ control, name: `${path}.terms` });
  // The list drops a trailing comma or space, which the user is still typing after.
  const [typed, setTyped] = useState(() => terms.field.value?.join(', ') ?? '');
  const termsError: FieldError | undefined = [terms.fieldState.error].flat().find(Boolean);
  return (
    <RemovableEntry
      name={name}
      onRemove={onRemove}
      field={<FormText control={control} name={`${path}.label`} label={name} />}
    >
      <TextField
        multiline
        autoCapitalize="none"
        label={t('requirements.terms')}
        hint={t(`requirements.${getValues(`${path}.kind`) ?? 'any'}`)}
        value={typed}
        error={termsError?.message}
        onChangeText={(text) => {
          setTyped(text);
          terms.field.onChange(splitTerms(text));
        }}
      />
      <FormSegmented
        control={control}
        name={`${path}.weight`}
        label={t('requirements.weight')}
        options={WEIGHTS}
      />
      <FormSwitch control={control} name={`${path}.must_have`} label={t('requirements.mustHave')} />
    </RemovableEntry>
  );
}
