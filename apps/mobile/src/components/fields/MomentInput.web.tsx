import type { ReactElement } from 'react';
import { usePalette } from '@/theme/styles';
import { radius, size } from '@/theme/tokens';
import type { MomentInputProps } from './momentInputProps';

export function MomentInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: MomentInputProps): ReactElement {
  const palette = usePalette();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value ?? ''}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size.field,
        padding: '0 14px',
        border: `1px solid ${invalid ? palette.bad.ink : palette.fieldLine}`,
        borderRadius: radius.field,
        background: palette.surface,
        color: value ? palette.ink : palette.inkSoft,
        outlineColor: palette.accent.solid,
        font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
      }}
    />
  );
}
