import { useFocusEffect, useNavigation } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import { useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { goBack } from '@/lib/goBack';
import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { askToDiscard } from './confirm';
import { Notice } from './Notice';
import { StackPage, type StackPageProps } from './StackPage';

interface FormPageProps extends Pick<
  StackPageProps,
  'title' | 'subtitle' | 'actions' | 'backTo' | 'toolbar' | 'children'
> {
  onSubmit: () => unknown;
  /** While true, the user is asked before leaving. Leaving from code, such as after a save, never asks. */
  dirty: boolean;
  submitLabel?: string;
  submitIcon?: LucideIcon;
  submitDisabled?: boolean;
  busy?: boolean;
  /** Why the save failed. It stays in sight however far the form is scrolled. */
  error?: string;
  /** A second button, before the submit button. */
  secondaryAction?: ReactNode;
}

export function FormPage({
  onSubmit,
  dirty,
  submitLabel,
  submitIcon,
  submitDisabled,
  busy,
  error,
  secondaryAction,
  toolbar,
  backTo,
  ...page
}: FormPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const leave = useCallback(async (): Promise<void> => {
    Keyboard.dismiss();
    if (!dirty || (await askToDiscard())) goBack(backTo);
  }, [dirty, backTo]);

  // iOS's swipe can't be paused for a question, so it is off while there is something to lose.
  useEffect(() => navigation.setOptions({ gestureEnabled: !dirty }), [navigation, dirty]);
  useFocusEffect(
    useCallback(() => (dirty ? interceptSystemExit(() => void leave()) : undefined), [dirty, leave]),
  );

  return (
    <StackPage
      modal
      onBack={() => void leave()}
      toolbar={
        error ? (
          <>
            {toolbar}
            <Notice tone="bad" message={error} />
          </>
        ) : (
          toolbar
        )
      }
      footer={
        <ActionBar>
          {secondaryAction}
          <Button
            grow
            label={submitLabel ?? t('save')}
            icon={submitIcon}
            busy={busy}
            disabled={submitDisabled}
            onPress={() => void onSubmit()}
          />
        </ActionBar>
      }
      {...page}
    />
  );
}

/** Catches Android's back button, and a browser tab that is closed or reloaded. */
function interceptSystemExit(onBackButton: () => void): () => void {
  if (Platform.OS === 'web') {
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBackButton();
    return true;
  });
  return () => subscription.remove();
}
