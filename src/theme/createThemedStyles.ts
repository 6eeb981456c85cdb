import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './palettes';

/** Builds a style sheet for each palette once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const darkStyles = StyleSheet.create(defineStyles(darkPalette));
  const lightStyles = StyleSheet.create(defineStyles(lightPalette));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
