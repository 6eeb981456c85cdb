import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { useServices } from '../hooks/useServices';
import { SnackbarContext, type SnackbarMessage } from '../hooks/useSnackbar';
import { AppSnackbar } from './AppSnackbar';

/** Shows one snackbar at a time, above `children`. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const sessionStore = useServices().stores.session;
  const [message, setMessage] = useState<(SnackbarMessage & { key: number }) | null>(null);

  // A new key restarts the snackbar's timer.
  const showSnackbar = useCallback((next: SnackbarMessage | null) => {
    setMessage((current) => next && { ...next, key: (current?.key ?? 0) + 1 });
  }, []);

  // A message and its action belong to the user who caused them.
  useEffect(() => sessionStore.subscribe(() => setMessage(null)), [sessionStore]);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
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
