import { Platform } from 'react-native';

import type { AppLifecycle } from '../../platform/AppLifecycle';
import type { CrashReporter } from '../../platform/CrashReporter';
import type {
  BluetoothPermission,
  BluetoothState,
  HubTransport,
} from '../../platform/HubTransport';
import { hasAndroidPermission, requestAndroidPermission } from './androidPermissions';
import { type BleManager, State } from './bleLibrary';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'unauthorized',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

/** iOS prompts when the manager is created, and the state is unknown until the user answers. */
function waitForIosPermission(manager: BleManager): Promise<BluetoothPermission> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (BLUETOOTH_STATES[state] === 'unknown') return;
      subscription.remove();
      resolve(state === State.Unauthorized ? 'blocked' : 'granted');
    }, true);
  });
}

/** Combines the radio's state with the permission, which Android's state does not reflect. */
export function createStateMonitor(
  getManager: () => BleManager,
  appLifecycle: AppLifecycle,
  crashReporter: CrashReporter,
): Pick<HubTransport, 'requestPermission' | 'watchState'> {
  const permissionListeners = new Set<() => void>();

  return {
    async requestPermission() {
      if (Platform.OS !== 'android') return waitForIosPermission(getManager());

      const permission = await requestAndroidPermission();
      permissionListeners.forEach((listener) => listener());
      return permission;
    },

    watchState(listener) {
      let isWatching = true;
      let hasPermission = Platform.OS === 'android' ? undefined : true;
      let radioState: BluetoothState | undefined;
      let reportedState: BluetoothState | undefined;

      function reportState(): void {
        if (!isWatching || radioState === undefined || hasPermission === undefined) return;
        const state = hasPermission || radioState === 'unsupported' ? radioState : 'unauthorized';
        if (state === reportedState) return;
        reportedState = state;
        listener(state);
      }

      function refreshPermission(): void {
        if (Platform.OS !== 'android') return;
        hasAndroidPermission().then(
          (isGranted) => {
            hasPermission = isGranted;
            reportState();
          },
          (error: unknown) => crashReporter.reportError(error, 'bluetooth.checkPermission'),
        );
      }

      const stateSubscription = getManager().onStateChange((state) => {
        radioState = BLUETOOTH_STATES[state];
        reportState();
      }, true);
      const unwatchForeground = appLifecycle.watchForeground((isForeground) => {
        if (isForeground) refreshPermission();
      });
      permissionListeners.add(refreshPermission);
      refreshPermission();

      return () => {
        isWatching = false;
        stateSubscription.remove();
        unwatchForeground();
        permissionListeners.delete(refreshPermission);
      };
    },
  };
}
