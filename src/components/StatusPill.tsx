import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/metrics';
import { createTint } from '../theme/palettes';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  normal: 'check',
  advisory: 'information',
  warning: 'alert',
  critical: 'alert-circle',
  neutral: 'clock-outline',
};

interface StatusPillProps {
  tone: Tone;
  label: string;
  icon?: IconName;
}

export const StatusPill = memo(function StatusPill({
  tone,
  label,
  icon = TONE_ICONS[tone],
}: StatusPillProps): ReactNode {
  const color = TONE_COLORS[tone].status;
  const backgroundColor = createTint(usePalette()[color]);
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingStart: spacing.sm,
    paddingEnd: 10,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
