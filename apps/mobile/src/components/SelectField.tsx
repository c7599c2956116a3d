import { useState, type ReactElement } from 'react';
import type { ChoiceProps, MultiChoiceProps } from './choice';
import { FieldFrame, type FieldLabels } from './fields/FieldFrame';
import { PickerBox } from './fields/PickerBox';
import { MultiOptionSheet, OptionSheet, type OptionSheetFrame } from './OptionSheet';

export interface SelectLabels
  extends FieldLabels, Pick<OptionSheetFrame, 'searchable' | 'emptyMessage' | 'renderExtra'> {
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<const Value>({
  label,
  hint,
  error,
  optional,
  placeholder,
  disabled,
  onClear,
  ...choice
}: SelectLabels & ChoiceProps<Value> & { onClear?: () => void }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const text = choice.options.find(({ value }) => value === choice.value)?.label;
  return (
    <FieldFrame {...{ label, hint, error, optional }}>
      <PickerBox
        {...{ label, text, placeholder, disabled, onClear }}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <OptionSheet {...choice} title={label} visible={isOpen} onClose={() => setOpen(false)} />
    </FieldFrame>
  );
}

export function MultiSelectField<const Value>({
  label,
  hint,
  error,
  optional,
  placeholder,
  disabled,
  ...choice
}: SelectLabels & MultiChoiceProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const text = choice.options
    .filter(({ value }) => choice.value.includes(value))
    .map((option) => option.label)
    .join(', ');
  return (
    <FieldFrame {...{ label, hint, error, optional }}>
      <PickerBox
        {...{ label, text, placeholder, disabled }}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <MultiOptionSheet {...choice} title={label} visible={isOpen} onClose={() => setOpen(false)} />
    </FieldFrame>
  );
}
