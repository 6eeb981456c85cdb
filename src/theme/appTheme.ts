import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import { createTint, darkPalette, lightPalette, type Palette } from './palettes';
import { fontFamilies, textStyles } from './typography';

export interface AppTheme extends MD3Theme {
  colorScheme: 'dark' | 'light';
  palette: Palette;
  navigation: NavigationTheme;
}

// Each weight is a font family of its own, and Android substitutes a system font for any other weight.
const baseFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
});

const paperFonts: MD3Theme['fonts'] = {
  ...baseFonts,
  labelLarge: { ...baseFonts.labelLarge, ...textStyles.bodyStrong },
  bodyLarge: { ...baseFonts.bodyLarge, ...textStyles.body },
};

function createNavigationTheme(palette: Palette, isDark: boolean): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.onSurface,
      border: palette.outline,
      notification: palette.alarm,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: '400' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: '400' },
      bold: { fontFamily: fontFamilies.semiBold, fontWeight: '400' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: '400' },
    },
  };
}

/** It extends none of Paper's themes, because importing one bundles all of Paper. */
function createAppTheme(colorScheme: AppTheme['colorScheme']): AppTheme {
  const isDark = colorScheme === 'dark';
  const palette = isDark ? darkPalette : lightPalette;
  const inversePalette = isDark ? lightPalette : darkPalette;
  const { surface, surfaceRaised } = palette;
  return {
    version: 3,
    isV3: true,
    roundness: 4,
    animation: { scale: 1 },
    dark: isDark,
    colorScheme,
    palette,
    navigation: createNavigationTheme(palette, isDark),
    fonts: paperFonts,
    colors: {
      ...palette,
      primaryContainer: createTint(palette.primary),
      onPrimaryContainer: palette.primary,
      onSecondary: palette.background,
      secondaryContainer: palette.surfaceVariant,
      onSecondaryContainer: palette.onSurface,
      tertiary: palette.advisory,
      onTertiary: palette.background,
      tertiaryContainer: createTint(palette.advisory),
      onTertiaryContainer: palette.advisory,
      error: palette.critical,
      onError: palette.background,
      errorContainer: palette.criticalSurface,
      onErrorContainer: palette.critical,
      onBackground: palette.onSurface,
      outlineVariant: palette.outline,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.onSurfaceVariant,
      inverseSurface: inversePalette.surface,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.primary,
      shadow: darkPalette.background,
      scrim: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surfaceRaised,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const darkTheme = createAppTheme('dark');
export const lightTheme = createAppTheme('light');
