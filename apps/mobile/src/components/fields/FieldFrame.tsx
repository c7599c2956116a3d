import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { defineStyles } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import { Column, Row } from '../Flow';
import { Text } from '../Text';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  optional,
  children,
}: FieldLabels & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  return (
    <Column style={styles.frame}>
      <Row justify="space-between">
        <Text variant="label" tone="neutral" style={styles.label}>
          {label}
        </Text>
        {optional && <Text variant="caption">{t('optional')}</Text>}
      </Row>
      {children}
      {error ? (
        <Text role="alert" variant="secondary" tone="bad">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = defineStyles((palette) => ({
  frame: { gap: 6 },
  label: { flexShrink: 1 },
  box: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.fieldLine,
    borderRadius: radius.field,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.accent.solid, boxShadow: `0 0 0 3px ${palette.accent.tint}` },
  invalid: { borderColor: palette.bad.ink },
  // Safari zooms the page into any field whose text is under 16 px.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    fontSize: 16,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, paddingVertical: space.md, lineHeight: 22, textAlignVertical: 'top' },
}));
