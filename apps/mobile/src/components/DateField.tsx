import type { ReactElement } from 'react';
import { FieldFrame, type FieldLabels } from './fields/FieldFrame';
import { MomentInput } from './fields/MomentInput';
import type { MomentInputProps } from './fields/momentInputProps';

export interface DateFieldProps
  extends FieldLabels, Pick<MomentInputProps, 'value' | 'onChange' | 'min' | 'max'> {
  mode?: MomentInputProps['mode'];
}

/** A day (`YYYY-MM-DD`) or a time of day (`HH:mm`). An `optional` one can be cleared. */
export function DateField({
  mode = 'date',
  label,
  hint,
  error,
  optional,
  ...input
}: DateFieldProps): ReactElement {
  return (
    <FieldFrame {...{ label, hint, error, optional }}>
      <MomentInput {...input} mode={mode} label={label} clearable={optional} invalid={Boolean(error)} />
    </FieldFrame>
  );
}
