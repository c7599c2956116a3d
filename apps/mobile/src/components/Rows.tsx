import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';
import { Card } from './Card';
import { Column } from './Flow';
import { Glyph } from './Glyph';
import { CheckMark, SwitchMark } from './Marks';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="overline" style={{ paddingHorizontal: space.xs }}>
      {children}
    </Text>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** Rows in one card, with lines between them. */
export function RowGroup({
  title,
  footnote,
  children,
}: {
  title?: string;
  footnote?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      <Card flush>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={[styles.divider, styles.inset]} />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footnote ? (
        <Text variant="caption" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </Column>
  );
}

interface RowProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** A badge or such. Only a `ValueRow` without `onPress` may hold a control here. */
  trailing?: ReactNode;
  disabled?: boolean;
  /** No side padding, for a row outside a card. */
  bare?: boolean;
}

function RowContent({
  label,
  detail,
  icon,
  leading,
  trailing,
  danger,
}: RowProps & { danger?: boolean }): ReactElement {
  return (
    <>
      {leading ?? (icon && <Glyph icon={icon} tone={danger ? 'bad' : 'soft'} />)}
      <Column grow gap="xxs">
        <Text weight="600" tone={danger ? 'bad' : 'default'}>
          {label}
        </Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </Column>
      {trailing}
    </>
  );
}

interface LinkRowProps extends RowProps {
  onPress: () => void;
  value?: string;
  danger?: boolean;
  /** Set to false for a row that acts at once and opens nothing. */
  chevron?: boolean;
}

export function LinkRow({ onPress, value, chevron, ...row }: LinkRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} disabled={row.disabled} style={[styles.row, row.bare && styles.bare]}>
      <RowContent {...row} />
      {value ? (
        <Text tone="soft" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {(chevron ?? !row.danger) && <Glyph icon={ChevronRight} size={18} />}
    </Tappable>
  );
}

/** A fact: its small label above its value. */
export function ValueRow({
  label,
  value,
  icon,
  leading,
  trailing,
  bare,
  onPress,
}: Omit<RowProps, 'detail' | 'disabled'> & { value: string; onPress?: () => void }): ReactElement {
  const styles = useStyles();
  const style = [styles.row, bare && styles.bare];
  const content = (
    <>
      {leading ?? (icon && <Glyph icon={icon} />)}
      <Column grow gap="xxs">
        <Text variant="caption">{label}</Text>
        <Text weight="600" tone={onPress ? 'accent' : 'default'} selectable={!onPress}>
          {value}
        </Text>
      </Column>
      {trailing}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

export interface ToggleRowProps extends RowProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

function ToggleRow({
  role,
  checked,
  onChange,
  ...row
}: ToggleRowProps & { role: 'switch' | 'checkbox' | 'radio' }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      disabled={row.disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, row.bare && styles.bare]}
    >
      <RowContent {...row} />
      {role === 'switch' ? (
        <SwitchMark checked={checked} />
      ) : (
        <CheckMark checked={checked} round={role === 'radio'} />
      )}
    </Tappable>
  );
}

export function SwitchRow(props: ToggleRowProps): ReactElement {
  return <ToggleRow role="switch" {...props} />;
}

export function CheckRow({ radio, ...props }: ToggleRowProps & { radio?: boolean }): ReactElement {
  return <ToggleRow role={radio ? 'radio' : 'checkbox'} {...props} />;
}

const useStyles = defineStyles((palette) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.field,
  },
  bare: { paddingHorizontal: 0 },
  value: { maxWidth: '45%' },
  divider: { height: 1, backgroundColor: palette.line },
  inset: { marginHorizontal: 14 },
  footnote: { paddingHorizontal: space.xs },
}));
