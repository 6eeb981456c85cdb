import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Icon, type IconName } from '../../src/components/Icon';
import { spacing } from '../../src/theme/metrics';

interface ControlRowProps {
  icon: IconName;
  title: string;
  description?: string;
  trailing?: ReactNode;
  /** One or more controls, which are stacked. */
  children: ReactNode;
}

/** A list row that is denser than the app's, so that most sensors are visible at once. */
export function ControlRow({
  icon,
  title,
  description,
  trailing,
  children,
}: ControlRowProps): ReactNode {
  return (
    <View style={[styles.row, !trailing && styles.paddedEnd]}>
      <Icon name={icon} size={18} />
      <View style={styles.titles}>
        <AppText variant="label">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      <View style={styles.controls}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.card },
  paddedEnd: { paddingEnd: spacing.card },
  titles: { width: 96, marginStart: spacing.sm },
  controls: { flex: 1 },
});
