import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { formatDay, formatTime, toCalendarDay } from '@/lib/dates';
import { usePalette } from '@/theme/styles';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import type { MomentInputProps } from './momentInputProps';
import { PickerBox } from './PickerBox';

const toDate = (text: string | undefined): Date | undefined => (text ? dayjs(text).toDate() : undefined);

export function MomentInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  clearable,
  invalid,
}: MomentInputProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [draft, setDraft] = useState<Date>();
  const isDate = mode === 'date';
  const current = value ? toDate(isDate ? value : `${toCalendarDay()}T${value}`) : undefined;

  const close = (): void => setDraft(undefined);
  const commit = (picked: Date): void => {
    close();
    onChange(isDate ? toCalendarDay(picked) : dayjs(picked).format('HH:mm'));
  };
  const open = (): void => {
    Keyboard.dismiss();
    setDraft(current ?? toDate(min && min > toCalendarDay() ? min : undefined) ?? new Date());
  };
  const picker = { mode, minimumDate: toDate(min), maximumDate: toDate(max && `${max}T23:59`) };

  return (
    <>
      <PickerBox
        label={label}
        icon={isDate ? Calendar : Clock}
        text={current && (isDate ? formatDay(current) : formatTime(current))}
        invalid={invalid}
        onPress={open}
        onClear={clearable ? () => onChange(null) : undefined}
      />
      {draft &&
        (Platform.OS === 'android' ? (
          <DateTimePicker
            {...picker}
            value={draft}
            onValueChange={(_, picked) => commit(picked)}
            onDismiss={close}
          />
        ) : (
          <Sheet
            visible
            title={label}
            onClose={close}
            footer={<Button label={t('done')} onPress={() => commit(draft)} />}
          >
            <DateTimePicker
              {...picker}
              value={draft}
              display={isDate ? 'inline' : 'spinner'}
              accentColor={palette.accent.ink}
              themeVariant={palette.scheme}
              style={{ alignSelf: 'center' }}
              onValueChange={(_, picked) => setDraft(picked)}
            />
          </Sheet>
        ))}
    </>
  );
}
