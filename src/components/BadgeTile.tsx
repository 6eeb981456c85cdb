import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface BadgeTileProps {
  icon: IconName;
  title: string;
  stateLabel: string;
  caption?: string;
  tone: Tone;
  onPress: () => void;
}

/** A compact tile for a sensor that has a state in place of a number. */
export function BadgeTile({
  icon,
  title,
  stateLabel,
  caption,
  tone,
  onPress,
}: BadgeTileProps): ReactNode {
  const colors = TONE_COLORS[tone];
  const label = [title, stateLabel.toLowerCase(), caption].filter(Boolean).join(', ');
  return (
    <Card tone={tone} aria-label={label} onPress={onPress} style={styles.card}>
      <IconDisc icon={icon} color={colors.status} />
      <View style={styles.text}>
        <AppText variant="caption" color="onSurfaceVariant">
          {title}
        </AppText>
        <AppText variant="bodyStrong" color={colors.value}>
          {stateLabel}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {caption}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingLeft: 10,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});
