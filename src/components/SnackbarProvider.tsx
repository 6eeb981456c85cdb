import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { SnackbarContext, type SnackbarMessage } from '../hooks/useSnackbar';
import { radii, spacing } from '../theme/metrics';

/** Clears a tab bar or a screen's main button. */
const BOTTOM_OFFSET = 76;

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
        <Snackbar
          key={message.key}
          visible
          action={message.action}
          duration={message.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
          onDismiss={() => setMessage((current) => (current === message ? null : current))}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {message.text}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: spacing.gutter, borderRadius: radii.control },
});
