import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** Returns whether the calling screen is focused and the app is in the foreground. */
export function useIsVisible(): boolean {
  const { watchForeground, isForeground } = useServices().appLifecycle;
  const isAppInForeground = useSyncExternalStore(watchForeground, isForeground);
  return useIsFocused() && isAppInForeground;
}
