import type { ReactElement } from 'react';
import { defineStyles } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import type { ChoiceProps } from './choice';
import { Row } from './Flow';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** One of two to five options, side by side. `label` is read out, not shown. */
export function Segmented<const Value extends string | number>({
  options,
  value,
  onChange,
  label,
}: ChoiceProps<Value> & { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch">
      {options.map((option) => {
        const isChosen = option.value === value;
        const tone = isChosen ? 'accent' : 'neutral';
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            {option.icon && <Glyph icon={option.icon} tone={tone} size={18} />}
            <Text variant="label" tone={tone} align="center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = defineStyles((palette) => ({
  segment: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: 10,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.fieldLine,
    backgroundColor: palette.surface,
  },
  chosen: { borderColor: palette.accent.solid, backgroundColor: palette.accent.tint },
}));
