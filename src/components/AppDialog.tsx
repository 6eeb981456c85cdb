import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/metrics';
import { AppButton, type ButtonVariant } from './AppButton';
import { AppText } from './AppText';

interface DialogAction {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isPending?: boolean;
}

interface AppDialogProps {
  title: string;
  message?: string;
  actions: DialogAction[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
  onDismiss: () => void;
  children?: ReactNode;
}

/** A dialog that is open while it is mounted. */
export function AppDialog(props: AppDialogProps): ReactNode {
  return (
    <Portal>
      <DialogContent {...props} />
    </Portal>
  );
}

/**
 * `AppDialog` without its `Portal`. A dialog with a text field keeps the field's state inside its
 * own `Portal`, because a portal passes updates on late and the cursor would jump.
 */
export function DialogContent({
  title,
  message,
  actions,
  dismissLabel,
  onDismiss,
  children,
}: AppDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const maxHeight =
    useWindowDimensions().height - insets.top - insets.bottom - keyboardHeight - spacing.xl;
  const isPending = actions.some((action) => action.isPending);

  return (
    <Dialog
      visible
      dismissable={!isPending}
      onDismiss={onDismiss}
      style={[styles.dialog, { marginBottom: keyboardHeight }]}
    >
      <View style={styles.frame}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight }}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && <AppText color="onSurfaceVariant">{message}</AppText>}
          {children}
          <View style={styles.actions}>
            {actions.map((action) => (
              <AppButton key={action.label} {...action} isDisabled={isPending} />
            ))}
            <AppButton
              variant="plain"
              label={dismissLabel ?? t('common.cancel')}
              isDisabled={isPending}
              onPress={onDismiss}
            />
          </View>
        </ScrollView>
      </View>
    </Dialog>
  );
}

const useStyles = createThemedStyles((palette) => ({
  dialog: {
    marginTop: 0,
    marginHorizontal: spacing.gutter,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  // Dialog gives its first child a top margin, which would not scroll.
  frame: { marginTop: 0 },
  content: { gap: spacing.gap, padding: spacing.lg, paddingBottom: spacing.gap },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
