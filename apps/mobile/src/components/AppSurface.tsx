import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '@/i18n/i18n';
import { PaletteProvider } from '@/theme/PaletteProvider';
import { CrashBoundary } from './surface/CrashBoundary';
import { InputRoot } from './surface/platform';
import { QuestionOutlet } from './surface/QuestionOutlet';
import { ToastOutlet } from './surface/ToastOutlet';

/** Everything that the components need around them. It wraps the root navigator. */
export function AppSurface({ children }: PropsWithChildren): ReactElement {
  return (
    <InputRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <PaletteProvider>
            <CrashBoundary>{children}</CrashBoundary>
            <QuestionOutlet />
            <ToastOutlet />
          </PaletteProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </InputRoot>
  );
}
