import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { fontFamilies, LIMITED_FONT_SCALE, type TextVariant } from '../theme/typography';
import { AppText } from './AppText';

const THIN_SPACE = '\u2009';
const LARGE_VARIANTS: TextVariant[] = ['heroValue', 'dialValue'];

interface ValueTextProps {
  number: string;
  unit: string;
  tone: Tone;
  variant: TextVariant;
}

/** A large number followed by its small unit. */
export const ValueText = memo(function ValueText({
  number,
  unit,
  tone,
  variant,
}: ValueTextProps): ReactNode {
  const styles = useStyles();
  const separator = LARGE_VARIANTS.includes(variant) ? ' ' : THIN_SPACE;
  return (
    <AppText
      variant={variant}
      color={TONE_COLORS[tone].value}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
    >
      {number}
      <Text style={styles.unit}>{separator + unit}</Text>
    </AppText>
  );
});

const useStyles = createThemedStyles((palette) => ({
  unit: {
    fontFamily: fontFamilies.medium,
    fontSize: 15,
    letterSpacing: 0,
    color: palette.onSurfaceVariant,
  },
}));
