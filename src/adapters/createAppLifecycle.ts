import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../platform/AppLifecycle';

/** iOS reports `inactive` under a system prompt, where the app is visible and its timers run. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status === 'active' || status === 'inactive';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    isForeground: () => isForegroundStatus(AppState.currentState),

    watchForeground(listener) {
      let isForeground = isForegroundStatus(AppState.currentState);
      const subscription = AppState.addEventListener('change', (status) => {
        if (isForegroundStatus(status) === isForeground) return;
        isForeground = isForegroundStatus(status);
        listener(isForeground);
      });
      return () => subscription.remove();
    },
  };
}
