import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

/** One option of pill tabs, a segmented choice, an option sheet or a select. */
export interface Choice<Value = string> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  count?: number;
  disabled?: boolean;
  /** `detail`, `leading` and `trailing` show in sheets only. */
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export interface ChoiceProps<Value> {
  options: readonly Choice<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export interface MultiChoiceProps<Value> {
  options: readonly Choice<Value>[];
  value: readonly NoInfer<Value>[];
  onChange: (values: NoInfer<Value>[]) => void;
}
