import BackgroundActions from 'react-native-background-actions';

import type {
  ForegroundService,
  ForegroundServiceNotification,
} from '../platform/ForegroundService';
import { lightPalette } from '../theme/palettes';

/** The service and the JS timers run for as long as this headless task is pending. */
function runUntilStopped(): Promise<void> {
  return new Promise(() => undefined);
}

async function startService({ title, body }: ForegroundServiceNotification): Promise<void> {
  if (BackgroundActions.isRunning()) return;
  await BackgroundActions.start(runUntilStopped, {
    taskName: 'HubMonitoring',
    taskTitle: title,
    taskDesc: body,
    // The expo-notifications config plugin generates this drawable.
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    color: lightPalette.primary,
    foregroundServiceType: ['connectedDevice'],
  });
}

async function stopService(): Promise<void> {
  if (BackgroundActions.isRunning()) await BackgroundActions.stop();
}

/** Android only. */
export function createForegroundService(): ForegroundService {
  let lastOperation = Promise.resolve();

  // `isRunning` changes only after the native call, so operations must not overlap.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    start: (notification) => enqueueOperation(() => startService(notification)),
    stop: () => enqueueOperation(stopService),
  };
}
