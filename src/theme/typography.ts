import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

// Values have no line height, so that a smaller unit nested in one does not change its height.
const VALUE_STYLE: TextStyle = {
  includeFontPadding: false,
  fontFamily: fontFamilies.bold,
  fontVariant: ['tabular-nums'],
};

export const textStyles = {
  dialValue: { ...VALUE_STYLE, fontSize: 60, letterSpacing: -2.5 },
  heroValue: { ...VALUE_STYLE, fontSize: 44, letterSpacing: -1.8 },
  tileValue: { ...VALUE_STYLE, fontSize: 28, letterSpacing: -1 },
  mediumValue: { ...VALUE_STYLE, fontSize: 22, letterSpacing: -0.7 },
  smallValue: { ...VALUE_STYLE, fontSize: 17, letterSpacing: -0.3 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  labelStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Caps text that is already large, or that is pinned outside the scrolling content. */
export const LIMITED_FONT_SCALE = 1.3;
