import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppSurface } from '@/components/AppSurface';

/** Renders with the theme, toasts and confirmations that every screen has around it. */
export function renderOnSurface(element: ReactElement): ReturnType<typeof render> {
  return render(element, { wrapper: AppSurface });
}
