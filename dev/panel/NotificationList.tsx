import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ListGroup } from '../../src/components/ListGroup';
import { ListRow } from '../../src/components/ListRow';
import type { RecordingNotifier } from '../fakes/recordingNotifier';

/** Lists the recorded notifications, newest first. Pressing one taps it as on a phone. */
export function NotificationList({ notifier }: { notifier: RecordingNotifier }): ReactNode {
  const notifications = useStore(notifier.store, (state) => state.notifications);

  if (notifications.length === 0) {
    return (
      <ListGroup title="Notifications">
        <ListRow
          icon="bell-outline"
          title="None yet"
          titleColor="onSurfaceVariant"
          description="Run a preset, then press its notification here."
        />
      </ListGroup>
    );
  }

  const rows = notifications.map((notification, index) => (
    <ListRow
      key={index}
      aria-label={`Simulate tapping ${notification.title}`}
      icon={notification.isSilent ? 'bell-off' : 'bell-ring'}
      iconColor={notification.severity}
      title={notification.title}
      description={notification.body}
      onPress={() => notifier.tapNotification(notification)}
    />
  ));
  return (
    <ListGroup title={`Notifications (${notifications.length})`}>
      <ScrollView style={styles.list}>{rows.reverse()}</ScrollView>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ list: { maxHeight: 168 } });
