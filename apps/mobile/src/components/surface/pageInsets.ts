import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True where a tab bar or an action bar lies between the content and the home bar. */
export const HasBarBelow = createContext(false);

export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(HasBarBelow) ? 0 : bottom;
}
