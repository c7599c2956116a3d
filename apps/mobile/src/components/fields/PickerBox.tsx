import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, size, space } from '@/theme/tokens';
import { Glyph } from '../Glyph';
import { IconButton } from '../IconButton';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useFieldStyles } from './FieldFrame';

interface PickerBoxProps {
  label: string;
  /** What is chosen, in words. */
  text?: string;
  placeholder?: string;
  icon?: LucideIcon;
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

const opener = {
  flex: 1,
  minHeight: size.target,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  paddingHorizontal: 14,
  paddingVertical: space.sm,
  borderRadius: radius.field,
} as const;

/** Looks like a field and opens a picker. */
export function PickerBox({
  label,
  text,
  placeholder,
  icon = ChevronDown,
  invalid,
  disabled,
  onPress,
  onClear,
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const canClear = Boolean(onClear && text && !disabled);
  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      <Tappable
        aria-label={text ? t('labelled', { label, value: text }) : label}
        disabled={disabled}
        onPress={onPress}
        style={opener}
      >
        <Text tone={text ? 'default' : 'soft'} numberOfLines={2} style={{ flex: 1, fontSize: 16 }}>
          {text || (placeholder ?? t('choose'))}
        </Text>
        {!canClear && <Glyph icon={icon} size={18} />}
      </Tappable>
      {canClear && (
        <IconButton icon={X} variant="quiet" label={t('clearNamed', { name: label })} onPress={onClear} />
      )}
    </View>
  );
}
