import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../src/hooks/useServices';
import type { NotificationPermission } from '../../src/platform/Notifier';
import type { RecordingNotifier } from '../fakes/recordingNotifier';
import { OptionGrid } from './OptionGrid';

const PERMISSIONS: { permission: NotificationPermission; title: string }[] = [
  { permission: 'granted', title: 'Allowed' },
  { permission: 'undetermined', title: 'Not asked' },
  { permission: 'blocked', title: 'Blocked' },
];

export function NotificationPermissionPicker({
  notifier,
}: {
  notifier: RecordingNotifier;
}): ReactNode {
  const { stores } = useServices();
  const currentPermission = useStore(notifier.store, ({ permission }) => permission);

  function setPermission(permission: NotificationPermission): void {
    notifier.store.setState({ permission });
    // The app reads the permission on returning to the foreground, which it never leaves here.
    stores.device.setState({ notificationPermission: permission });
  }

  return (
    <OptionGrid
      heading="Notification permission"
      optionRole="radio"
      labelPrefix="Simulate notifications"
      columnCount={3}
      options={PERMISSIONS.map(({ permission, title }) => ({
        title,
        isChecked: permission === currentPermission,
        onChange: () => setPermission(permission),
      }))}
    />
  );
}
