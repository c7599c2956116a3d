import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import type { Palette, Tone } from '@/theme/colors';
import { usePalette } from '@/theme/styles';
import { typeScale } from '@/theme/tokens';

export type InkTone = Tone | 'default' | 'soft' | 'onFill';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: InkTone;
  weight?: TextStyle['fontWeight'];
  align?: TextStyle['textAlign'];
}

export function inkOf(palette: Palette, tone: InkTone): string {
  if (tone === 'default') return palette.ink;
  if (tone === 'soft') return palette.inkSoft;
  return tone === 'onFill' ? palette.onFill : palette[tone].ink;
}

const SOFT_VARIANTS = new Set(['secondary', 'caption', 'overline']);

export function Text({ variant = 'body', tone, weight, align, style, ...props }: TextProps): ReactElement {
  const color = inkOf(usePalette(), tone ?? (SOFT_VARIANTS.has(variant) ? 'soft' : 'default'));
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typeScale[variant],
        { color },
        weight !== undefined && { fontWeight: weight },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
