import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { spacing } from '../../theme/metrics';
import { TONE_COLORS, type Tone } from '../../theme/tones';

interface TileCaptionProps {
  text: string;
  tone: Tone;
  icon?: IconName;
}

export const TileCaption = memo(function TileCaption({
  text,
  tone,
  icon,
}: TileCaptionProps): ReactNode {
  const { caption, graphic } = TONE_COLORS[tone];
  const isAlerting = tone === 'warning' || tone === 'critical';
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={15} color={graphic} />}
      <AppText
        variant={isAlerting ? 'captionStrong' : 'caption'}
        color={caption}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  text: { flexShrink: 1 },
});
