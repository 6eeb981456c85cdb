import { DarkTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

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
      ...DarkTheme.colors,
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

function createAppTheme(baseTheme: MD3Theme, palette: Palette, inversePalette: Palette): AppTheme {
  const { surface, surfaceRaised } = palette;
  return {
    ...baseTheme,
    colorScheme: baseTheme.dark ? 'dark' : 'light',
    palette,
    navigation: createNavigationTheme(palette, baseTheme.dark),
    fonts: paperFonts,
    colors: {
      ...baseTheme.colors,
      ...palette,
      primaryContainer: createTint(palette.primary),
      onPrimaryContainer: palette.primary,
      onSecondary: palette.background,
      secondaryContainer: palette.surfaceVariant,
      onSecondaryContainer: palette.onSurface,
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

export const darkTheme = createAppTheme(MD3DarkTheme, darkPalette, lightPalette);
export const lightTheme = createAppTheme(MD3LightTheme, lightPalette, darkPalette);
