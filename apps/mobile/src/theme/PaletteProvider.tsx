import { DarkTheme, DefaultTheme, ThemeProvider as NavigationColors } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { useAppearance } from './appearance';
import { dayPalette, nightPalette } from './colors';
import { PaletteContext } from './styles';

export function PaletteProvider({ children }: PropsWithChildren): ReactElement {
  const choice = useAppearance((state) => state.choice);
  const systemScheme = useColorScheme();
  const isDark = (choice === 'system' ? systemScheme : choice) === 'dark';
  const palette = isDark ? nightPalette : dayPalette;

  // Keyboards, pickers and scroll bars are drawn by the platform and have to be told.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = palette.scheme;
    else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    void setBackgroundColorAsync(palette.page);
  }, [choice, palette]);

  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: palette.page, card: palette.surface, primary: palette.fill },
    };
  }, [isDark, palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationColors value={navigationTheme}>{children}</NavigationColors>
    </PaletteContext>
  );
}
