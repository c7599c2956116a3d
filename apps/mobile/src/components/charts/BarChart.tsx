import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Tone } from '@/theme/colors';
import { usePalette } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export interface ChartBar {
  key: string;
  label: string;
  value: number;
  tone?: Tone;
  onPress?: () => void;
}

const THICKNESS = 14;
/** In percent, so that one among thousands still shows. */
const SHORTEST_BAR = 3;
const rowStyle = {
  minHeight: size.target,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  borderRadius: radius.sm,
} as const;

export function BarChart({ bars }: { bars: readonly ChartBar[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const largest = Math.max(1, ...bars.map(({ value }) => value));
  const numberWidth = largest.toLocaleString().length * 10;
  return (
    <View>
      {bars.map(({ key, label, value, tone = 'accent', onPress }) => {
        const name = t('labelled', { label, value });
        const content = (
          <>
            <Text variant="label" tone="neutral" numberOfLines={2} style={{ width: '27%' }}>
              {label}
            </Text>
            <View aria-hidden style={{ flex: 1 }}>
              <Svg width="100%" height={THICKNESS}>
                <Rect width="100%" height={THICKNESS} rx={5} fill={palette.neutral.tint} />
                {value > 0 && (
                  <Rect
                    width={`${Math.max(SHORTEST_BAR, (100 * value) / largest)}%`}
                    height={THICKNESS}
                    rx={5}
                    fill={palette[tone].solid}
                  />
                )}
              </Svg>
            </View>
            <Text
              variant="heading"
              align="right"
              style={{ minWidth: numberWidth, fontVariant: ['tabular-nums'] }}
            >
              {value.toLocaleString()}
            </Text>
          </>
        );
        return onPress ? (
          <Tappable key={key} aria-label={name} onPress={onPress} style={rowStyle}>
            {content}
          </Tappable>
        ) : (
          <View key={key} accessible role="img" aria-label={name} style={rowStyle}>
            {content}
          </View>
        );
      })}
    </View>
  );
}
