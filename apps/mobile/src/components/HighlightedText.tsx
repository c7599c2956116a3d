import type { ReactElement } from 'react';
import { Text as Span } from 'react-native';
import { splitByRanges, type TextRange } from '@/lib/text';
import type { Tone } from '@/theme/colors';
import { usePalette } from '@/theme/styles';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  ranges: readonly TextRange[];
  markTone?: Tone;
}

export function HighlightedText({
  text,
  ranges,
  markTone = 'accent',
  ...props
}: HighlightedTextProps): ReactElement {
  const { tint, ink } = usePalette()[markTone];
  return (
    <Text {...props}>
      {splitByRanges(text, ranges).map((run, index) =>
        run.marked ? (
          <Span key={index} style={{ backgroundColor: tint, color: ink, fontWeight: '700' }}>
            {run.text}
          </Span>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}
