import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { usePalette } from '@/theme/styles';
import { Button } from '../Button';
import { Column, Row } from '../Flow';
import { Text } from '../Text';

export interface ChartPoint {
  label: string;
  value: number;
  onPress?: () => void;
}

interface LineChartProps {
  /** Sums the chart up for a screen reader. */
  label: string;
  points: readonly ChartPoint[];
  height?: number;
}

const MARGIN = 7;

/** Touch or drag to read a point. A point with `onPress` is opened from its reading. */
export function LineChart({ label, points, height = 132 }: LineChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const lastIndex = points.length - 1;
  const activeIndex = Math.min(touchedIndex ?? lastIndex, lastIndex);
  const active = points[activeIndex];

  // An even top keeps the middle line on a whole number.
  const top = 2 * Math.ceil(Math.max(1, ...points.map(({ value }) => value)) / 2);
  const ticks = [top, top / 2, 0];
  const stride = (width - 2 * MARGIN) / Math.max(1, lastIndex);
  const x = (index: number): number => MARGIN + index * stride;
  const y = (value: number): number => MARGIN + (1 - value / top) * (height - 2 * MARGIN);
  const line = points
    .map(({ value }, index) => `${index === 0 ? 'M' : 'L'}${x(index)} ${y(value)}`)
    .join(' ');
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedIndex(Math.max(0, Math.round((nativeEvent.locationX - MARGIN) / stride)));
  const reading = active && t('reading', { label: active.label, value: active.value });

  return (
    <Column gap="xs">
      <Row align="flex-start" gap="xs">
        <Column aria-hidden justify="space-between" align="flex-end" style={{ height }}>
          {ticks.map((tick) => (
            <Text key={tick} variant="caption" maxFontSizeMultiplier={1.3}>
              {tick.toLocaleString()}
            </Text>
          ))}
        </Column>
        <Column grow gap="xs">
          <View
            accessible
            role="img"
            aria-label={label}
            style={{ height, pointerEvents: 'box-only' }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={touch}
            onResponderMove={touch}
          >
            {width > 0 && active && (
              <Svg width={width} height={height}>
                <Path d={`${line} V${y(0)} H${x(0)} Z`} fill={palette.accent.solid} fillOpacity={0.14} />
                {ticks.map((tick) => (
                  <Line
                    key={tick}
                    x1={MARGIN}
                    x2={width - MARGIN}
                    y1={y(tick)}
                    y2={y(tick)}
                    stroke={palette.fieldLine}
                    strokeDasharray={tick === 0 ? undefined : '3 4'}
                  />
                ))}
                <Path
                  d={line}
                  fill="none"
                  stroke={palette.accent.solid}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                  strokeLinecap="round"
                />
                <Circle
                  cx={x(activeIndex)}
                  cy={y(active.value)}
                  r={5}
                  fill={palette.surface}
                  stroke={palette.accent.solid}
                  strokeWidth={3}
                />
              </Svg>
            )}
          </View>
          <Row justify="space-between">
            <Text variant="caption">{points[0]?.label}</Text>
            {reading &&
              (active.onPress ? (
                <Button compact variant="plain" label={reading} onPress={active.onPress} />
              ) : (
                <Text variant="label" tone="accent">
                  {reading}
                </Text>
              ))}
            <Text variant="caption">{points[lastIndex]?.label}</Text>
          </Row>
        </Column>
      </Row>
    </Column>
  );
}
