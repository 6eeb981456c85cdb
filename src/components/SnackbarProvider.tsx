import { type ReactNode, useCallback, useState } from 'react';
import { Portal } from 'react-native-paper';

import { SnackbarContext, type SnackbarMessage } from '../hooks/useSnackbar';
import { AppSnackbar } from './AppSnackbar';

/** Hosts the app's dialogs and menus, and shows one snackbar at a time above them. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<(SnackbarMessage & { key: number }) | null>(null);

  // A new key restarts the snackbar's timer.
  const showSnackbar = useCallback((next: SnackbarMessage) => {
    setMessage((current) => ({ ...next, key: (current?.key ?? 0) + 1 }));
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      <Portal.Host>{children}</Portal.Host>
      {message && (
        <AppSnackbar
          key={message.key}
          message={message}
          onDismiss={() => setMessage((current) => (current === message ? null : current))}
        />
      )}
    </SnackbarContext>
  );
}
