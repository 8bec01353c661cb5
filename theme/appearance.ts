import { memoize } from 'es-toolkit/function';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Appearance, type Palette } from './colors';

/** The root layout provides the system's appearance, so that there is one subscription to it. */
export const AppearanceContext = createContext<Appearance>('light');

export const useAppearance = () => use(AppearanceContext);

export const usePalette = () => PALETTES[useAppearance()];

/** Returns a hook that gives the style sheet of the active appearance. */
export function createThemedStyles<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  defineStyles: (palette: Palette) => TStyles,
): () => TStyles {
  const getSheet = memoize((palette: Palette) => StyleSheet.create(defineStyles(palette)));
  return function useStyles() {
    return getSheet(usePalette());
  };
}
