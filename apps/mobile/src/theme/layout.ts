import { useWindowDimensions } from 'react-native';

export interface WindowLayout {
  /** A side rail and centred sheets, in place of the tab bar and bottom sheets. */
  isTablet: boolean;
  /** There is room for a list beside its detail. */
  isSplit: boolean;
}

export function useLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= 600;
  return { isTablet, isSplit: isTablet && width >= 900 && width > height };
}
