import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/theme/styles';

/** Spins only for the user's own pull, so live updates never jolt the list. */
export function usePullToRefresh(onRefresh?: () => unknown): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const [isRefreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  const refresh = (): void => {
    setRefreshing(true);
    void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={palette.accent.solid}
      colors={[palette.accent.solid]}
      progressBackgroundColor={palette.surface}
    />
  );
}
