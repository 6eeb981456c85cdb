import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { LIMITED_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';

export interface Stat {
  label: string;
  value: string;
}

/** Labelled figures side by side, such as the lowest and the highest reading. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {label}
          </AppText>
          <AppText variant="smallValue" isCentered maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.xs,
    rowGap: spacing.sm,
  },
  stat: { flexShrink: 1, minWidth: '30%', gap: 2 },
});
