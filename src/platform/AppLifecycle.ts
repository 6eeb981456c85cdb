import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  isForeground(): boolean;
  /** Reports each change between foreground and background. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
