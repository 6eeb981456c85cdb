import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  AlertReference,
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../../src/platform/Notifier';

interface NotifierState {
  permission: NotificationPermission;
  /** What the user answers when the app prompts. */
  promptAnswer: NotificationPermission;
  isMuted: boolean;
  /** Every `notify` call, oldest first. */
  notifications: LocalNotification[];
  dismissedIds: string[];
}

export interface RecordingNotifier extends Notifier {
  store: StoreApi<NotifierState>;
  /** A tap with no listener is delivered to the next one, as after a cold start. */
  tapNotification(notification: LocalNotification): void;
}

export function createRecordingNotifier(): RecordingNotifier {
  const store = createStore<NotifierState>(() => ({
    permission: 'granted',
    promptAnswer: 'granted',
    isMuted: false,
    notifications: [],
    dismissedIds: [],
  }));
  let tapListener: ((alert: AlertReference) => void) | undefined;
  let pendingTap: AlertReference | undefined;

  function deliverPendingTap(): void {
    if (!tapListener || !pendingTap) return;
    tapListener(pendingTap);
    pendingTap = undefined;
  }

  return {
    store,
    getPermission: async () => store.getState().permission,
    setSound: (isMuted) => store.setState({ isMuted }),
    notify: async (notification) =>
      store.setState(({ notifications }) => ({ notifications: [...notifications, notification] })),
    dismiss: async (id) =>
      store.setState(({ dismissedIds }) => ({ dismissedIds: [...dismissedIds, id] })),

    async requestPermission() {
      const { permission, promptAnswer } = store.getState();
      if (permission === 'undetermined') store.setState({ permission: promptAnswer });
      return store.getState().permission;
    },

    watchAlertTaps(listener) {
      tapListener = listener;
      deliverPendingTap();
      return () => {
        tapListener = undefined;
      };
    },

    tapNotification({ alert }) {
      pendingTap = alert;
      deliverPendingTap();
    },
  };
}
