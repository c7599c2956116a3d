import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/theme/styles';
import { FieldFrame, useFieldStyles, type FieldLabels } from './fields/FieldFrame';

interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A bare input, for a composer or a search. Give it an `aria-label`. */
export function InputBox({
  invalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const styles = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.inkSoft}
        cursorColor={palette.accent.solid}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  number: { inputMode: 'numeric' },
} as const satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldLabels, Omit<InputBoxProps, 'invalid'> {
  /** Chooses the keypad, capitals and spelling correction. */
  kind?: keyof typeof KINDS;
}

export function TextField({
  label,
  hint,
  error,
  optional,
  kind = 'text',
  ...props
}: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error} optional={optional}>
      <InputBox aria-label={label} invalid={Boolean(error)} {...KINDS[kind]} {...props} />
    </FieldFrame>
  );
}
