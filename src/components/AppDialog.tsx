import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { useIsInteractive } from '../hooks/useIsInteractive';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/metrics';
import { AppButton, type ButtonVariant } from './AppButton';
import { AppText } from './AppText';
import { useTouchBlockOnClose } from './DialogHost';
import { GasLeakBanners } from './layout/GasLeakBanners';

export interface DialogAction {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isPending?: boolean;
}

interface AppDialogProps {
  title: string;
  message: string;
  actions: DialogAction[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
  onDismiss: () => void;
  children?: ReactNode;
}

interface DialogContentProps extends AppDialogProps {
  /** Defaults to false, so that a tap outside the dialog discards no typed text. */
  canDismissOnBackdrop?: boolean;
}

/** A dialog that is open while it is mounted. */
export function AppDialog(props: AppDialogProps): ReactNode {
  return (
    <Portal>
      <DialogContent canDismissOnBackdrop {...props} />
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
  canDismissOnBackdrop = false,
  onDismiss,
  children,
}: DialogContentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const marginBottom = Math.max(insets.bottom, keyboardHeight);
  const maxHeight = useWindowDimensions().height - insets.top - marginBottom - spacing.xl;
  const hasLargeText = useHasLargeText();
  const isInteractive = useIsInteractive();
  const isPending = actions.some((action) => action.isPending);
  useTouchBlockOnClose();

  return (
    <Modal
      visible
      dismissable={canDismissOnBackdrop && isInteractive}
      dismissableBackButton
      overlayAccessibilityLabel={t('common.closeDialog')}
      onDismiss={isPending ? undefined : onDismiss}
      style={{ marginBottom }}
      contentContainerStyle={styles.dialog}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={{ maxHeight }}
        contentContainerStyle={styles.content}
      >
        {/* The backdrop dims the screen's own banner, and a tall dialog covers it. */}
        <GasLeakBanners />
        <AppText role="heading" variant={hasLargeText ? 'heading' : 'title'}>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant">{message}</AppText>
        {children}
        <View style={[styles.actions, !isInteractive && styles.inert]}>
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
    </Modal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  dialog: {
    marginHorizontal: spacing.gutter,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  content: { gap: spacing.gap, padding: spacing.lg, paddingBottom: spacing.gap },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
  inert: { pointerEvents: 'none' },
}));
