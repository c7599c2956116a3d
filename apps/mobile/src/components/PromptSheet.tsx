import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { askToDiscard } from './confirm';
import { Sheet, type SheetProps } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface PromptSheetProps
  extends
    Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'subtitle'>,
    Pick<TextFieldProps, 'label' | 'hint' | 'placeholder' | 'multiline' | 'maxLength' | 'kind' | 'optional'> {
  initialValue?: string;
  submitLabel?: string;
  /** Returns what is wrong with the text, if anything. */
  validate?: (text: string) => string | undefined;
  /** Gets the trimmed text. The sheet closes when this settles; if it throws, the text stays. */
  onSubmit: (text: string) => unknown;
  /** Words a thrown error. */
  describeError?: (error: unknown) => string;
  children?: ReactNode;
}

export function PromptSheet(props: PromptSheetProps): ReactElement | null {
  return props.visible ? <OpenPrompt {...props} /> : null;
}

function OpenPrompt({
  visible,
  onClose,
  title,
  subtitle,
  initialValue = '',
  submitLabel,
  validate,
  onSubmit,
  describeError,
  children,
  ...field
}: PromptSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string>();
  const [isBusy, setBusy] = useState(false);

  const submit = async (): Promise<void> => {
    if (isBusy) return;
    const trimmed = text.trim();
    const problem = trimmed === '' && !field.optional ? t('required') : validate?.(trimmed);
    setError(problem);
    if (problem) return;
    setBusy(true);
    try {
      await onSubmit(trimmed);
      onClose();
    } catch (failure) {
      setError(describeError?.(failure) ?? t('failure.save'));
    }
    setBusy(false);
  };
  const close = async (): Promise<void> => {
    if (text.trim() === initialValue.trim() || (await askToDiscard())) onClose();
  };

  return (
    <Sheet
      visible={visible}
      title={title}
      subtitle={subtitle}
      onClose={() => void close()}
      footer={<Button label={submitLabel ?? t('save')} busy={isBusy} onPress={() => void submit()} />}
    >
      <TextField
        {...field}
        autoFocus
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={field.multiline ? undefined : () => void submit()}
      />
      {children}
    </Sheet>
  );
}
