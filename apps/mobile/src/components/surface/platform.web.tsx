// Browsers handle the keyboard themselves, which keeps reanimated and gesture-handler out of the first download.
export { Fragment as InputRoot } from 'react';
export { View as AboveKeyboard, ScrollView as FieldScroll, View as OnKeyboard } from 'react-native';
