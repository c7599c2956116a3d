import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles } from '@/theme/styles';
import { radius, size } from '@/theme/tokens';
import { CornerCount } from './Badge';
import { Glyph } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

const INKS = {
  filled: 'onFill',
  tinted: 'accent',
  outlined: 'default',
  plain: 'default',
  quiet: 'soft',
  danger: 'bad',
} as const;

export interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof INKS;
  count?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'tinted',
  count,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      aria-label={count ? t('labelled', { label, value: count }) : label}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.face, styles[variant]]}>
        <Glyph
          icon={icon}
          size={variant === 'filled' || variant === 'plain' ? 22 : 19}
          tone={INKS[variant]}
        />
        <CornerCount count={count} />
      </View>
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  face: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
  filled: { width: 42, height: 42, borderRadius: 14, backgroundColor: palette.fill },
  outlined: {
    width: 42,
    height: 42,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: palette.fieldLine,
    backgroundColor: palette.surface,
  },
  tinted: { backgroundColor: palette.accent.tint },
  danger: { backgroundColor: palette.bad.tint },
  plain: {},
  quiet: {},
}));
