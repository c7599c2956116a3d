import '@/subjects/writeRules';
import { QueryClientProvider } from '@tanstack/react-query';
import { useLinkingURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { queryClient } from '@/api';
import { AppSurface } from '@/components/AppSurface';
import { StatusFrame } from '@/features/outbox/components/StatusFrame';
import { watchDevice } from '@/realtime/deviceSignals';
import { GuardedStack } from '@/session/GuardedStack';
import { startSession } from '@/session/lifecycle';
import { LinkKeeper } from '@/session/LinkKeeper';
import { useSession } from '@/session/sessionStore';

// Puts the tabs under a screen that a link opened.
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function AppRoot(): ReactElement | null {
  const starting = useSession((session) => session.phase === 'starting');
  const launchLink = useLinkingURL();

  useEffect(() => {
    watchDevice();
    void startSession().finally(SplashScreen.hide);
  }, []);

  // A navigator shown before the session is known would turn a deep link away.
  if (starting) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <AppSurface>
        <StatusFrame>
          <GuardedStack />
        </StatusFrame>
        <LinkKeeper launchLink={launchLink} />
      </AppSurface>
    </QueryClientProvider>
  );
}
