import type { ReactElement } from 'react';
import { size } from '@/theme/tokens';
import { CheckMark, SwitchMark } from './Marks';
import { Tappable } from './Tappable';

export interface ToggleProps {
  /** Read out, not shown. For a visible label use `CheckRow` or `SwitchRow`. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

const target = {
  minWidth: size.target,
  minHeight: size.target,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export function Checkbox({
  label,
  checked,
  onChange,
  disabled,
  round,
}: ToggleProps & { round?: boolean }): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={target}
    >
      <CheckMark checked={checked} round={round} />
    </Tappable>
  );
}

export function Switch({ label, checked, onChange, disabled }: ToggleProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={target}
    >
      <SwitchMark checked={checked} />
    </Tappable>
  );
}
