import { useCallback, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { SnackbarContext, type SnackbarMessage } from '../hooks/useSnackbar';
import { BUTTON_HEIGHT, radii, spacing } from '../theme/metrics';
import { LIMITED_FONT_SCALE } from '../theme/typography';

/** Clears a tab bar or a screen's main button. */
const BOTTOM_OFFSET = 70;

/** Hosts the app's dialogs and menus, and shows one snackbar at a time above them. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<(SnackbarMessage & { key: number }) | null>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  // On Android the snackbar is a live region, which announces itself.
  useAnnouncement(Platform.OS === 'ios' ? message?.text : null);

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
          wrapperStyle={[
            styles.wrapper,
            { paddingBottom: Math.max(insets.bottom, keyboardHeight) },
          ]}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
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
  snackbar: {
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    borderRadius: radii.button,
  },
});
