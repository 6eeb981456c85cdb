import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../theme/layoutStyles';
import { AppText } from './AppText';

interface CardHeaderProps {
  title: string;
  /** A control or pill at the end, which wraps below the title when it does not fit. */
  children?: ReactNode;
}

export function CardHeader({ title, children }: CardHeaderProps): ReactNode {
  return (
    <View style={layoutStyles.headerRow}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
