import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../AppDialog';

/** Asks before the close button, Android's back button or a swipe discards changes. */
export function UnsavedChangesPrompt({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const discardChanges = (): void => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <AppDialog
      title={t('editor.unsaved.title')}
      message={t('editor.unsaved.message')}
      actions={[{ label: t('editor.unsaved.discard'), variant: 'danger', onPress: discardChanges }]}
      dismissLabel={t('editor.unsaved.keepEditing')}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
