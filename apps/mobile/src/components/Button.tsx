import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { defineStyles, usePalette } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import { Glyph } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { inkOf, Text } from './Text';

const INKS = {
  filled: 'onFill',
  tinted: 'accent',
  outlined: 'default',
  plain: 'accent',
  danger: 'bad',
  dangerFilled: 'onFill',
} as const;

/** Something the user can do, offered by a toast, a notice, a card or an empty view. */
export interface LabelledAction {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

export interface ButtonProps extends LabelledAction, Omit<TappableProps, 'children' | 'onPress'> {
  variant?: keyof typeof INKS;
  compact?: boolean;
  busy?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  compact,
  busy,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = INKS[variant];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.base, styles[variant], compact && styles.compact, grow && styles.grow, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkOf(palette, tone)} />
      ) : (
        icon && <Glyph icon={icon} size={18} tone={tone} />
      )}
      <Text
        variant={compact ? 'label' : 'heading'}
        weight="700"
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  base: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md, gap: 6 },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  filled: { backgroundColor: palette.fill },
  tinted: { backgroundColor: palette.accent.tint },
  outlined: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.fieldLine },
  plain: {},
  danger: { backgroundColor: palette.bad.tint },
  dangerFilled: { backgroundColor: palette.dangerFill },
}));
