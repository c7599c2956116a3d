import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View, type ViewProps } from 'react-native';
import { useLayout } from '@/theme/layout';
import type { Tone } from '@/theme/colors';
import { defineStyles, usePalette } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  count?: number;
  /** Colours the chip, as for a tag. */
  tone?: Tone;
  /** Makes it a toggle, unless it `opens` something. */
  selected?: boolean;
  /** Shows a caret, for a chip that opens a sheet. */
  opens?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** Shows a cross, and a press anywhere on the chip removes it. */
  onRemove?: () => void;
}

export function Chip({
  label,
  icon,
  count,
  tone,
  selected,
  opens,
  disabled,
  onPress,
  onRemove,
}: ChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const isToggle = selected !== undefined && !opens && !onRemove;
  const isTinted = isToggle ? selected : Boolean(selected || onRemove || tone);
  const ink = isTinted ? (tone ?? 'accent') : 'neutral';
  const { tint, solid } = palette[ink];

  const face = (
    <View style={[styles.face, isTinted && { backgroundColor: tint, borderColor: selected ? solid : tint }]}>
      {icon ? (
        <Glyph icon={icon} tone={ink} size={15} />
      ) : (
        tone && isToggle && <View style={[styles.dot, { backgroundColor: palette[tone].solid }]} />
      )}
      <Text variant="label" tone={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" tone={ink}>
          {count.toLocaleString()}
        </Text>
      )}
      {(onRemove || opens) && (
        <Glyph icon={onRemove ? X : ChevronDown} tone={ink} size={14} strokeWidth={2.5} />
      )}
    </View>
  );
  if (!onPress && !onRemove) return <View style={styles.still}>{face}</View>;
  return (
    <Tappable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? selected : undefined}
      aria-label={onRemove && t('removeNamed', { name: label })}
      disabled={disabled}
      onPress={onRemove ?? onPress}
      style={styles.target}
    >
      {face}
    </Tappable>
  );
}

interface ChipRowProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  /** Flows onto more lines in place of scrolling sideways. */
  wrap?: boolean;
  children: ReactNode;
}

/** Scrolls out to the page's edges, so it belongs in a padded page, toolbar or sheet. */
export function ChipRow({ wrap, children, ...aria }: ChipRowProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();
  // A mouse can't drag a row sideways.
  if (wrap || (isTablet && Platform.OS === 'web'))
    return (
      <View {...aria} style={[styles.chips, styles.wrapped]}>
        {children}
      </View>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View {...aria} style={[styles.chips, styles.scrolled]}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = defineStyles((palette) => ({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: 280,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  still: { maxWidth: 280, paddingVertical: 3 },
  face: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.fieldLine,
    backgroundColor: palette.surface,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1 },
  chips: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  scrolled: { paddingHorizontal: space.lg },
}));
