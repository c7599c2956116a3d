import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { nativeDriver } from '@/lib/motion';
import type { Tone } from '@/theme/colors';
import { usePalette } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';
import { Row } from './Flow';
import { Glyph } from './Glyph';
import { Text } from './Text';

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onSwipe: () => void;
}

interface SwipeRowProps {
  /** Runs on a swipe to the right. Offer each action by a tap somewhere too. */
  right?: SwipeAction;
  left?: SwipeAction;
  children: ReactNode;
  testID?: string;
}

const START_DISTANCE = 12;
const ACTION_DISTANCE = 96;

export function SwipeRow({ right, left, children, testID }: SwipeRowProps): ReactElement {
  const palette = usePalette();
  const [translateX] = useState(() => new Animated.Value(0));
  const [origin, setOrigin] = useState<{ x: number; y: number }>();
  const [side, setSide] = useState<'left' | 'right'>();
  const revealed = side && { left, right }[side];

  const travelOf = ({ nativeEvent }: GestureResponderEvent): number => {
    const distance = origin ? nativeEvent.pageX - origin.x : 0;
    return (distance > 0 ? right : left) ? distance : 0;
  };
  const settle = (): void =>
    Animated.spring(translateX, { toValue: 0, bounciness: 0, ...nativeDriver }).start(
      ({ finished }) => finished && setSide(undefined),
    );

  return (
    <View
      testID={testID}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        setOrigin({ x: nativeEvent.pageX, y: nativeEvent.pageY });
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) =>
        Math.abs(travelOf(event)) >
        Math.max(START_DISTANCE, 2 * Math.abs(event.nativeEvent.pageY - (origin?.y ?? 0)))
      }
      onResponderTerminationRequest={() => false}
      onResponderMove={(event) => {
        const travel = travelOf(event);
        translateX.setValue(travel);
        setSide(travel > 0 ? 'right' : 'left');
      }}
      onResponderRelease={(event) => {
        const travel = travelOf(event);
        settle();
        if (Math.abs(travel) >= ACTION_DISTANCE) (travel > 0 ? right : left)?.onSwipe();
      }}
      onResponderTerminate={settle}
    >
      {revealed && (
        <Row
          aria-hidden
          justify={side === 'right' ? 'flex-start' : 'flex-end'}
          style={[
            StyleSheet.absoluteFill,
            {
              paddingHorizontal: space.lg,
              borderRadius: radius.card,
              backgroundColor: palette[revealed.tone].tint,
            },
          ]}
        >
          <Glyph icon={revealed.icon} tone={revealed.tone} />
          <Text variant="label" weight="700" tone={revealed.tone}>
            {revealed.label}
          </Text>
        </Row>
      )}
      {/* A browser turns a drag that starts and ends on the card into a click on it. */}
      <Animated.View style={{ transform: [{ translateX }], pointerEvents: side ? 'none' : 'auto' }}>
        {children}
      </Animated.View>
    </View>
  );
}
