import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shown in place of an icon. */
  illustration?: ReactNode;
}

/** A centred picture, title and message that fill the remaining height of a screen. */
export function EmptyState({
  title,
  message,
  icon,
  iconColor = 'onSurfaceVariant',
  illustration,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {icon ? <IconDisc icon={icon} color={iconColor} size={88} /> : illustration}
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  title: { marginTop: spacing.gutter },
  message: { maxWidth: 290 },
});
