import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Shows `message` beside its field and announces it. Renders nothing without one. */
export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={17} color="critical" />
      <AppText variant="label" color="critical" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: 6 },
  message: { flexShrink: 1 },
});
