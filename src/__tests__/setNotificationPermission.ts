import { act } from '@testing-library/react-native';

/** Leaves the app, changes the permission in the system settings, and returns to the app. */
export function setNotificationPermission({ dependencies }, permission) {
  return act(async () => {
    dependencies.appLifecycle.setForeground(false);
    dependencies.notifier.store.setState({ permission });
    dependencies.appLifecycle.setForeground(true);
  });
}
