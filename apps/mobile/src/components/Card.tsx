import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';
import { Tappable } from './Tappable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** What a screen reader says for a pressable card, in place of its text. */
  label?: string;
  selected?: boolean;
  needsAction?: boolean;
  /** No padding, for rows that reach the edges. */
  flush?: boolean;
  /** `leading`, `trailing` and `footer` lie outside the pressable part, so they may hold controls. */
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  onPress,
  onLongPress,
  label,
  selected,
  needsAction,
  flush,
  leading,
  trailing,
  footer,
  style,
  testID,
}: CardProps): ReactElement {
  const styles = useStyles();
  const bodyStyle = [styles.body, !flush && styles.padded, Boolean(leading) && styles.afterLeading];
  return (
    <View
      testID={testID}
      style={[styles.card, needsAction && styles.needsAction, selected && styles.selected, style]}
    >
      <View style={styles.across}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        {onPress ? (
          <Tappable
            aria-label={label}
            aria-current={selected || undefined}
            onPress={onPress}
            onLongPress={onLongPress}
            style={bodyStyle}
          >
            {children}
          </Tappable>
        ) : (
          <View style={bodyStyle}>{children}</View>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.card,
  },
  needsAction: { borderColor: palette.caution.solid },
  selected: { borderColor: palette.accent.solid, boxShadow: `0 0 0 1px ${palette.accent.solid}` },
  across: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
  body: { flexGrow: 1, flexShrink: 1, minWidth: 0, borderRadius: radius.card },
  padded: { padding: 14, gap: space.sm },
  afterLeading: { paddingLeft: space.xs },
  leading: { justifyContent: 'center', paddingLeft: space.xs },
  trailing: { justifyContent: 'center', paddingRight: space.sm },
  footer: { paddingHorizontal: 14, paddingBottom: 14, gap: space.sm },
}));
