import { Stack } from 'expo-router';
import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { DETAIL_MOTION, FORM_MOTION, useStackLook } from './GroupStack';
import { useSession } from './sessionStore';

/** Starts screens afresh for each user and workspace, so that none keeps another's filters or data. */
function PerOwner({ children }: PropsWithChildren): ReactElement {
  return <Fragment key={useSession((session) => session.owner)}>{children}</Fragment>;
}

function perOwner({ children }: PropsWithChildren): ReactElement {
  return <PerOwner>{children}</PerOwner>;
}

export function GuardedStack(): ReactElement {
  const phase = useSession((session) => session.phase);
  return (
    <Stack screenOptions={useStackLook()} screenLayout={perOwner}>
      <Stack.Protected guard={phase === 'ready'}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="(details)" options={DETAIL_MOTION} />
        <Stack.Screen name="(forms)" options={FORM_MOTION} />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'needsWorkspace'}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Screen name="connect" options={FORM_MOTION} />
    </Stack>
  );
}
