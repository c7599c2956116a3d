import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggled } from '@/lib/lists';
import { containsWords } from '@/lib/text';
import { Badge } from './Badge';
import { Button } from './Button';
import type { Choice, ChoiceProps, MultiChoiceProps } from './choice';
import { Row } from './Flow';
import { CheckRow } from './Rows';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

export interface OptionSheetFrame extends Omit<SheetProps, 'children'> {
  /** By default there is a search field from nine options up. */
  searchable?: boolean;
  emptyMessage?: string;
  /** Drawn under the options, such as a row that creates what was searched for. */
  renderExtra?: (search: string) => ReactNode;
}

interface OptionListProps<Value> extends OptionSheetFrame {
  options: readonly Choice<Value>[];
  chosen: readonly (Value | null | undefined)[];
  onPick: (value: Value) => void;
  single?: boolean;
}

const SEARCH_FROM = 9;
/** Longer lists, such as time zones, are reached by searching. */
const MOST_DRAWN = 100;

function OptionList<Value>({
  options,
  chosen,
  onPick,
  single,
  searchable = options.length >= SEARCH_FROM,
  emptyMessage,
  renderExtra,
  header,
  ...sheet
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label, detail = '' }) => containsWords(`${label} ${detail}`, search));
  const drawn = matches.filter(({ value }, index) => index < MOST_DRAWN || chosen.includes(value));
  return (
    <Sheet
      {...sheet}
      header={
        searchable ? (
          <>
            {header}
            <SearchField value={search} onChangeText={setSearch} />
          </>
        ) : (
          header
        )
      }
    >
      <View role={single ? 'radiogroup' : 'group'} aria-label={sheet.title}>
        {drawn.map(({ value, count, trailing, ...row }) => (
          <CheckRow
            key={String(value)}
            {...row}
            bare
            radio={single}
            trailing={trailing ?? (count !== undefined && <Badge label={count.toLocaleString()} />)}
            checked={chosen.includes(value)}
            onChange={() => onPick(value)}
          />
        ))}
      </View>
      {drawn.length < matches.length && (
        <Text variant="secondary" align="center">
          {t('searchForMore', { count: matches.length - drawn.length })}
        </Text>
      )}
      {matches.length === 0 && (
        <Text tone="soft" align="center">
          {search ? t('noMatches') : (emptyMessage ?? t('noOptions'))}
        </Text>
      )}
      {renderExtra?.(search.trim())}
    </Sheet>
  );
}

/** Closes as soon as an option is chosen. */
export function OptionSheet<const Value>({
  value,
  onChange,
  ...props
}: OptionSheetFrame & ChoiceProps<Value>): ReactElement | null {
  if (!props.visible) return null;
  return (
    <OptionList
      {...props}
      single
      chosen={[value]}
      onPick={(picked) => {
        props.onClose();
        onChange(picked);
      }}
    />
  );
}

/** Reports each tick at once, and stays open until Done. */
export function MultiOptionSheet<const Value>({
  value,
  onChange,
  ...props
}: OptionSheetFrame & MultiChoiceProps<Value>): ReactElement | null {
  const { t } = useTranslation();
  if (!props.visible) return null;
  const footer = (
    <Row>
      <Button
        variant="outlined"
        label={t('clear')}
        disabled={value.length === 0}
        onPress={() => onChange([])}
      />
      <Button grow label={t('done')} onPress={props.onClose} />
    </Row>
  );
  return (
    <OptionList
      footer={footer}
      {...props}
      chosen={value}
      onPick={(picked) => onChange(toggled(value, picked))}
    />
  );
}
