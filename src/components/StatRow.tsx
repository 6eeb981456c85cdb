import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

interface StatRowProps {
  stats: { label: string; value: string }[];
}

/** Labelled figures side by side, such as the lowest and the highest reading. */
export function StatRow({ stats }: StatRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {label}
          </AppText>
          <AppText variant="smallValue" isCentered>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.sm },
  stat: { flexGrow: 1, minWidth: '29%', gap: 2 },
});
