import { addEventListener } from 'expo-linking';
import { router, useUnstableGlobalHref, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { isDestination, routeOfLink } from './links';
import { useSession } from './sessionStore';

/** Opens, after signing in, the link that the guard turned away or the screen where the session ended. */
export function LinkKeeper({ launchLink }: { launchLink: string | null }): null {
  const phase = useSession((session) => session.phase);
  const here = useUnstableGlobalHref();
  const wanted = useRef(phase !== 'ready' && launchLink ? routeOfLink(launchLink) : undefined);

  useEffect(
    () =>
      useSession.subscribe((now, before) => {
        if (before.phase === 'ready' && now.expired) wanted.current = here;
      }),
    [here],
  );

  useEffect(() => {
    if (phase === 'ready') {
      const route = wanted.current;
      wanted.current = undefined;
      // The guard's own redirect to the tabs has to settle first.
      if (route && isDestination(route)) setTimeout(() => router.navigate(route as Href));
      return undefined;
    }
    if (Platform.OS === 'web') return undefined;
    const subscription = addEventListener('url', ({ url }) => {
      if (isDestination(routeOfLink(url))) wanted.current = routeOfLink(url);
    });
    return () => subscription.remove();
  }, [phase]);

  return null;
}
