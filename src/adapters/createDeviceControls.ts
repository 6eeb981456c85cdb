import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import type { CrashReporter } from '../platform/CrashReporter';
import type { DeviceControls } from '../platform/DeviceControls';

export function createDeviceControls(crashReporter: CrashReporter): DeviceControls {
  let wakeLockCount = 0;

  return {
    openSystemSettings: () => Linking.openSettings(),

    playSuccessHaptic() {
      notificationAsync(NotificationFeedbackType.Success).catch((error: unknown) =>
        crashReporter.reportError(error, 'haptics.play'),
      );
    },

    keepScreenAwake() {
      // The screen stays on while any tag is active, so each caller gets its own.
      wakeLockCount += 1;
      const tag = `wake-lock-${wakeLockCount}`;
      const activation = activateKeepAwakeAsync(tag).then(
        () => true,
        (error: unknown) => {
          crashReporter.reportError(error, 'keepAwake.activate');
          return false;
        },
      );

      return () => {
        activation
          .then((isActive) => (isActive ? deactivateKeepAwake(tag) : undefined))
          .catch((error: unknown) => crashReporter.reportError(error, 'keepAwake.deactivate'));
      };
    },
  };
}
