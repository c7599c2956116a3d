import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme/styles';
import { inkOf, type InkTone } from './Text';

interface GlyphProps {
  icon: LucideIcon;
  size?: number;
  tone?: InkTone;
  strokeWidth?: number;
}

/** A decorative icon: the control or text beside it carries the name. */
export function Glyph({ icon: Shape, size = 20, tone = 'soft', strokeWidth = 2 }: GlyphProps): ReactElement {
  const color = inkOf(usePalette(), tone);
  return (
    <View aria-hidden>
      <Shape size={size} color={color} strokeWidth={strokeWidth} />
    </View>
  );
}
