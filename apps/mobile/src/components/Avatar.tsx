import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { initialsOf } from '@/lib/text';
import type { Tone } from '@/theme/colors';
import { usePalette } from '@/theme/styles';
import { Glyph } from './Glyph';
import { Text } from './Text';

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
  /** Solid violet, for the signed-in member. */
  filled?: boolean;
}

export function Avatar({ name, size = 48, tone = 'accent', filled }: AvatarProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[
        centred,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: filled ? palette.fill : palette[tone].tint,
        },
      ]}
    >
      <Text
        tone={filled ? 'onFill' : tone}
        weight="700"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

/** An avatar for a thing: its icon on a tinted square. */
export function IconTile({
  icon,
  size = 40,
  tone = 'accent',
}: {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}): ReactElement {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <View style={[centred, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Glyph icon={icon} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}
