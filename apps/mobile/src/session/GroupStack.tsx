import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { usePalette } from '@/theme/styles';

export const DETAIL_MOTION = { animation: 'slide_from_right' } as const;
export const FORM_MOTION = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function useStackLook(): { headerShown: false; contentStyle: { backgroundColor: string } } {
  return { headerShown: false, contentStyle: { backgroundColor: usePalette().page } };
}

export function DetailStack(): ReactElement {
  return <Stack screenOptions={{ ...useStackLook(), ...DETAIL_MOTION }} />;
}

export function FormStack(): ReactElement {
  return <Stack screenOptions={{ ...useStackLook(), ...FORM_MOTION }} />;
}
