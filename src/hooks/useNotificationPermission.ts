import type { NotificationPermission } from '../platform/Notifier';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';
import { useDeviceState } from './useStores';

interface NotificationPermissionControl {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** Prompts while the system allows it, and otherwise opens the system settings. */
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermissionControl {
  const { notifications } = useServices();
  const permission = useDeviceState('notificationPermission');
  const request = useAsyncAction('notifier.requestPermission', notifications.requestPermission);
  return { permission, requestPermission: request.run };
}
