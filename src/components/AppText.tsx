import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { textStyles, type TextVariant } from '../theme/typography';
import { usePalette } from '../theme/usePalette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[styles[variant], { color: palette[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...textStyles, centered: { textAlign: 'center' } });
