import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '@/theme/colors';
import { defineStyles, usePalette } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';
import { Glyph } from './Glyph';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone].tint;
  return (
    <View style={[styles.hug, style]}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Glyph icon={icon} size={12} tone={tone} strokeWidth={2.5} />}
        <Text variant="micro" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** The red count on an icon's corner. Its control says the count in its own label. */
export function CornerCount({ count = 0 }: { count?: number }): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View aria-hidden style={styles.corner}>
      <Text variant="micro" tone="onFill" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  hug: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
  corner: {
    position: 'absolute',
    top: -4,
    right: -3,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.dangerFill,
  },
}));
