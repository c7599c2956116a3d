import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame, useFieldStyles, type FieldLabels } from './fields/FieldFrame';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface StepperFieldProps extends FieldLabels {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** Adds the unit, as in "45 min". */
  format?: (value: number) => string;
}

export function StepperField({
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
  ...labels
}: StepperFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const name = labels.label;
  return (
    <FieldFrame {...labels}>
      <View style={[styles.box, Boolean(labels.error) && styles.invalid]}>
        <IconButton
          icon={Minus}
          label={t('decreaseNamed', { name })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text aria-live="polite" variant="heading" align="center" style={{ flex: 1 }}>
          {format(value)}
        </Text>
        <IconButton
          icon={Plus}
          label={t('increaseNamed', { name })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </FieldFrame>
  );
}
