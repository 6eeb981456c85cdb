import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsInteractive } from '../hooks/useIsInteractive';
import type { SnackbarMessage } from '../hooks/useSnackbar';
import { BUTTON_HEIGHT, radii, spacing } from '../theme/metrics';
import { LIMITED_FONT_SCALE } from '../theme/typography';

/** Clears a tab bar or a screen's main button. */
const BOTTOM_OFFSET = 70;

interface AppSnackbarProps {
  message: SnackbarMessage;
  onDismiss: () => void;
}

export function AppSnackbar({ message: { text, action }, onDismiss }: AppSnackbarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const isInteractive = useIsInteractive();
  // On Android the snackbar is a live region, which announces itself.
  useAnnouncement(Platform.OS === 'ios' ? text : null);

  return (
    <Snackbar
      visible
      action={action && { ...action, style: !isInteractive && styles.inert }}
      duration={action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      onDismiss={onDismiss}
      wrapperStyle={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    alignItems: 'center',
    minHeight: BUTTON_HEIGHT,
    marginHorizontal: spacing.gutter,
    borderRadius: radii.button,
  },
  inert: { pointerEvents: 'none' },
});
