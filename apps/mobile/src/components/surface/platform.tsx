import type { PropsWithChildren, ReactElement } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

/** Room for a field's error and the action bar, which rides on the keyboard. */
const CLEARANCE_ABOVE_KEYBOARD = 112;

export function InputRoot({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Shrinks to the room that the keyboard leaves. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}

/** Keeps the focused field in sight. */
export function FieldScroll(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE_ABOVE_KEYBOARD} {...props} />;
}

export { KeyboardStickyView as OnKeyboard } from 'react-native-keyboard-controller';
