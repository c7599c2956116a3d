import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { Choice } from './choice';
import { DateField, type DateFieldProps } from './DateField';
import { FieldFrame, type FieldLabels } from './fields/FieldFrame';
import { SwitchRow, type ToggleRowProps } from './Rows';
import { Segmented } from './Segmented';
import { MultiSelectField, SelectField, type SelectLabels } from './SelectField';
import { StepperField, type StepperFieldProps } from './StepperField';
import { TextField, type TextFieldProps } from './TextField';

/** A field's own props, with its value and error taken from a react-hook-form `control`. */
type Bound<Values extends FieldValues, Output, Props> = Omit<
  Props,
  'value' | 'checked' | 'onChange' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

interface Options<Value = unknown> {
  options: readonly Choice<Value>[];
}

/** With `nullWhenEmpty`, an emptied field holds null, for a schema's nullable email or phone. */
export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  nullWhenEmpty,
  ...props
}: Bound<Values, Output, TextFieldProps> & { nullWhenEmpty?: boolean }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => onChange(nullWhenEmpty && text === '' ? null : text)}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** An `optional` select can be cleared to null. */
export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, SelectLabels & Options>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value}
      onChange={field.onChange}
      onClear={props.optional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}

export function FormMultiSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, SelectLabels & Options>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <MultiSelectField
      {...props}
      value={field.value ?? []}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSegmented<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labels
}: Bound<Values, Output, FieldLabels & Options<string | number>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...labels} error={fieldState.error?.message}>
      <Segmented label={labels.label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, ToggleRowProps>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow bare {...props} checked={Boolean(field.value)} onChange={field.onChange} />;
}

export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, StepperFieldProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <StepperField
      {...props}
      value={field.value ?? props.min}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, DateFieldProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
