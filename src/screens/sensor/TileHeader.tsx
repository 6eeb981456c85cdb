import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { StatusPill } from '../../components/StatusPill';
import { layoutStyles } from '../../theme/layoutStyles';
import { spacing } from '../../theme/metrics';
import { TONE_COLORS, type Tone } from '../../theme/tones';

const TileTitle = memo(function TileTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText variant="label" color="onSurfaceVariant" style={styles.title}>
      {title}
    </AppText>
  );
});

interface TileHeaderProps {
  icon: IconName;
  title: string;
  tone: Tone;
  statusLabel?: string;
}

export const TileHeader = memo(function TileHeader({
  icon,
  title,
  tone,
  statusLabel,
}: TileHeaderProps): ReactNode {
  return (
    <View style={layoutStyles.headerRow}>
      <View style={styles.name}>
        <IconDisc icon={icon} color={TONE_COLORS[tone].graphic} />
        <TileTitle title={title} />
      </View>
      {statusLabel !== undefined && <StatusPill tone={tone} label={statusLabel} />}
    </View>
  );
});

const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.sm },
  title: { flexShrink: 1 },
});
