import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { PRESSED_OPACITY, radii, spacing } from '../theme/metrics';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { usePalette } from '../theme/usePalette';

interface CardProps extends ViewProps {
  tone?: Tone;
  /** Draws the gradient of a screen's main card, unless `tone` colours the card. */
  isHero?: boolean;
  /** Makes the card a button. Give it an `aria-label` too. */
  onPress?: () => void;
}

const HeroGradient = memo(function HeroGradient(): ReactNode {
  const { surfaceRaised, surface } = usePalette();
  return (
    <LinearGradient
      colors={[surfaceRaised, surface]}
      start={[0, 0]}
      end={[0.7, 1]}
      style={styles.gradient}
    />
  );
});

export function Card({
  tone = 'normal',
  isHero,
  onPress,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const palette = usePalette();
  const { surface, border } = TONE_COLORS[tone];
  const cardStyle = [
    styles.card,
    { backgroundColor: palette[surface], borderColor: palette[border] },
    style,
  ];
  const gradient = isHero && surface === 'surface' && <HeroGradient />;

  if (!onPress) {
    return (
      <View {...viewProps} style={cardStyle}>
        {gradient}
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...viewProps}
      onPress={onPress}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
    >
      {gradient}
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.card, borderRadius: radii.card, borderWidth: 1 },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.card - 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
