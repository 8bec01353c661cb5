import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Appearance, type Palette } from './colors';

/** The root layout provides the system's appearance, so that there is one subscription to it. */
export const AppearanceContext = createContext<Appearance>('light');

export const useAppearance = () => use(AppearanceContext);

export const usePalette = () => PALETTES[useAppearance()];

/** Creates a style sheet for each appearance, and returns a hook that selects the active one. */
export function createThemedStyles<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  defineStyles: (palette: Palette) => TStyles,
): () => TStyles {
  const sheets = {
    light: StyleSheet.create(defineStyles(PALETTES.light)),
    dark: StyleSheet.create(defineStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useAppearance()];
  };
}
