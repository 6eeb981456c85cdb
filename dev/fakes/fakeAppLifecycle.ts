import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../../src/platform/AppLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const store = createStore<boolean>(() => true);
  return {
    isForeground: store.getState,
    watchForeground: store.subscribe,
    setForeground: (isForeground) => store.setState(isForeground),
  };
}
