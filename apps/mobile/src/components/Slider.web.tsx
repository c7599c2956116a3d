import type { ReactElement, SyntheticEvent } from 'react';
import { usePalette } from '@/theme/styles';
import { size } from '@/theme/tokens';
import type { SliderProps } from './fields/sliderProps';

export function Slider({
  label,
  value,
  onChange,
  onCommit,
  min = 0,
  max = 100,
  step = 1,
}: SliderProps): ReactElement {
  const { accent, scheme: colorScheme } = usePalette();
  const accentColor = accent.solid;
  const commit = (event: SyntheticEvent<HTMLInputElement>): void =>
    onCommit?.(event.currentTarget.valueAsNumber);
  return (
    <input
      type="range"
      aria-label={label}
      value={value}
      min={min}
      max={max}
      step={step}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      onPointerUp={commit}
      onKeyUp={commit}
      style={{ width: '100%', height: size.target, margin: 0, accentColor, colorScheme, cursor: 'pointer' }}
    />
  );
}
