import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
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
  const palette = usePalette();
  return (
    <NativeSlider
      accessibilityLabel={label}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      onValueChange={onChange}
      onSlidingComplete={onCommit}
      minimumTrackTintColor={palette.accent.solid}
      maximumTrackTintColor={palette.fieldLine}
      thumbTintColor={Platform.OS === 'android' ? palette.accent.solid : undefined}
      style={{ height: size.target }}
    />
  );
}
