import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { usePalette } from '@/theme/styles';
import { radius } from '@/theme/tokens';

interface ProgressBarProps {
  /** Read out, not shown. */
  label: string;
  value: number;
  max?: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, max = 1, tone = 'accent' }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 8, borderRadius: radius.pill, backgroundColor: palette.neutral.tint }}
    >
      <View
        style={{
          width: `${percent}%`,
          height: '100%',
          borderRadius: radius.pill,
          backgroundColor: palette[tone].solid,
        }}
      />
    </View>
  );
}
