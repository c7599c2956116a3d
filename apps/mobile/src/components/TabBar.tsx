import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/theme/layout';
import { defineStyles } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import { CornerCount } from './Badge';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface TabBarProps {
  tabs: readonly { name: string; label: string; icon: LucideIcon; count?: number }[];
  active: string | undefined;
  onSelect: (name: string) => void;
}

/** A bar along the bottom of a phone, and a rail down the side of a tablet. */
export function TabBar({ tabs, active, onSelect }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const frame = isTablet
    ? [styles.rail, { paddingTop: insets.top + space.lg }]
    : [styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }];
  return (
    <View role="tablist" aria-label={t('appName')} style={frame}>
      {tabs.map(({ name, label, icon, count }) => {
        const isActive = name === active;
        const tone = isActive ? 'accent' : 'soft';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isActive}
            aria-label={count ? t('labelled', { label, value: count }) : label}
            onPress={() => onSelect(name)}
            style={[styles.tab, isTablet ? isActive && styles.lit : styles.shared]}
          >
            <View style={[styles.pill, isActive && styles.lit]}>
              <Glyph icon={icon} size={22} tone={tone} strokeWidth={isActive ? 2.2 : 1.8} />
              <CornerCount count={count} />
            </View>
            <Text
              variant="micro"
              tone={tone}
              weight={isActive ? '700' : '500'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.surface,
  },
  rail: {
    width: size.rail,
    gap: space.sm,
    paddingHorizontal: 6,
    borderRightWidth: 1,
    borderRightColor: palette.line,
    backgroundColor: palette.surface,
  },
  tab: {
    minHeight: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: radius.card,
  },
  shared: { flex: 1 },
  pill: { width: 48, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  lit: { backgroundColor: palette.accent.tint },
}));
