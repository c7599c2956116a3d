import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { space } from '@/theme/tokens';
import { Glyph } from './Glyph';
import { IconButton } from './IconButton';
import { InputBox } from './TextField';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  label?: string;
  trailing?: ReactNode;
}

export function SearchField({ label, trailing, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const name = label ?? t('search');
  return (
    <InputBox
      role="searchbox"
      aria-label={name}
      placeholder={name}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      style={{ paddingLeft: space.sm }}
      leading={
        <View style={{ paddingLeft: space.md }}>
          <Glyph icon={Search} size={18} />
        </View>
      }
      trailing={
        <>
          {props.value !== '' && (
            <IconButton
              icon={X}
              variant="quiet"
              label={t('clearSearch')}
              onPress={() => props.onChangeText('')}
            />
          )}
          {trailing}
        </>
      }
      {...props}
    />
  );
}
