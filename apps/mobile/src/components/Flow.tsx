import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/theme/tokens';

interface FlowProps extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
}

const growing: ViewStyle = { flex: 1, minWidth: 0 };

export function Column({ gap = 'md', align, justify, grow, wrap, style, ...props }: FlowProps): ReactElement {
  return (
    <View
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        wrap && { flexWrap: 'wrap' },
        grow && growing,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: FlowProps): ReactElement {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
