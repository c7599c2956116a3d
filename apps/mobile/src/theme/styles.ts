import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { dayPalette, type Palette } from './colors';

export const PaletteContext = createContext<Palette>(dayPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook for the styles. They are built once for each palette, however many rows use them. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const built: Partial<Record<Palette['scheme'], Styles>> = {};
  const stylesFor = (palette: Palette): Styles =>
    (built[palette.scheme] ??= StyleSheet.create(build(palette)));
  return function useStyles() {
    return stylesFor(usePalette());
  };
}
