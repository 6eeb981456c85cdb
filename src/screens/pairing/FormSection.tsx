import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/metrics';

interface FormSectionProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function FormSection({ title, description, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="detail" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.gap, paddingTop: 10 } });
