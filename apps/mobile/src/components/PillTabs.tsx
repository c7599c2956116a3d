import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import { ChipRow } from './Chip';
import type { ChoiceProps } from './choice';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function PillTabs<const Value extends string>({
  options,
  value,
  onChange,
  label,
}: ChoiceProps<Value> & { label?: string }): ReactElement {
  const styles = useStyles();
  return (
    <ChipRow role="tablist" aria-label={label}>
      {options.map((option) => {
        const isActive = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={isActive}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, isActive && styles.active]}>
              <Text variant="label" weight="700" tone={isActive ? 'onFill' : 'neutral'}>
                {option.label}
              </Text>
              {option.count !== undefined && (
                <View style={[styles.count, isActive && styles.activeCount]}>
                  <Text variant="micro" tone={isActive ? 'onFill' : 'neutral'}>
                    {option.count.toLocaleString()}
                  </Text>
                </View>
              )}
            </View>
          </Tappable>
        );
      })}
    </ChipRow>
  );
}

const useStyles = defineStyles((palette) => ({
  target: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.pill },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  active: { backgroundColor: palette.fill, borderColor: palette.fill },
  count: {
    minWidth: 20,
    alignItems: 'center',
    marginRight: -space.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.neutral.tint,
  },
  activeCount: { backgroundColor: 'rgba(0, 0, 0, 0.22)' },
}));
