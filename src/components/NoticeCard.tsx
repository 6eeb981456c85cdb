import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { spacing } from '../theme/metrics';
import { TONE_COLORS, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { TONE_ICONS } from './StatusPill';

interface NoticeCardProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Colours the whole card by `tone`, not only the icon. */
  isProminent?: boolean;
  onPress?: () => void;
}

export function NoticeCard({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  isProminent,
  onPress,
}: NoticeCardProps): ReactNode {
  const hasLargeText = useHasLargeText();

  return (
    <Card accessible tone={isProminent ? tone : 'normal'} onPress={onPress} style={styles.card}>
      {!hasLargeText && <IconDisc icon={icon} color={TONE_COLORS[tone].status} size={38} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message !== undefined && (
          <AppText variant="detail" color="onSurfaceVariant">
            {message}
          </AppText>
        )}
      </View>
      {onPress && <Icon name="chevron-right" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1, gap: 2 },
});
