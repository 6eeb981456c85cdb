import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme/metrics';

interface ControlRowProps {
  icon: IconName;
  title: string;
  /** A wide control, which wraps below the title when it does not fit beside it. */
  children: ReactNode;
}

export function ControlRow({ icon, title, children }: ControlRowProps): ReactNode {
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.row}>
      <View style={styles.label}>
        {!hasLargeText && <Icon name={icon} />}
        <AppText variant="bodyMedium" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.gap,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.card,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    maxWidth: '100%',
    gap: spacing.gap,
    minHeight: 40,
  },
  title: { flexShrink: 1 },
});
