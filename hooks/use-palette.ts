import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@/constants/theme';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Builds a style sheet for each palette, and returns the hook that picks the current one. */
export function createStyleHook<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (palette: Palette) => T,
): () => T {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(createStyles(DARK_PALETTE));
  return function useStyles() {
    return usePalette() === DARK_PALETTE ? darkStyles : lightStyles;
  };
}
