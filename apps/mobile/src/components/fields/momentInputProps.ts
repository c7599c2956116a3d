export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** The earliest and latest day, as `YYYY-MM-DD`. */
  min?: string;
  max?: string;
  clearable?: boolean;
  invalid?: boolean;
}
