import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="captionStrong" color="onSurfaceVariant" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
});
