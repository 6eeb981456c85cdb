import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSnackbar } from '../../hooks/useSnackbar';
import { AppButton } from '../AppButton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { UnsavedChangesPrompt } from './UnsavedChangesPrompt';

interface EditorScreenProps {
  title: string;
  subtitle: string;
  saveLabel: string;
  hasChanges: boolean;
  /** Shows the form's errors, and returns whether there is none. */
  onValidate: () => boolean;
  onSave: () => Promise<void>;
  onRestoreDefaults: () => void;
  children: ReactNode;
}

/** A form that closes once it is saved, and asks before its changes are lost. */
export function EditorScreen({
  title,
  subtitle,
  saveLabel,
  hasChanges,
  onValidate,
  onSave,
  onRestoreDefaults,
  children,
}: EditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [isSaved, setIsSaved] = useState(false);

  async function saveForm(): Promise<void> {
    Keyboard.dismiss();
    if (onValidate()) {
      showSnackbar(null);
      await onSave();
      setIsSaved(true);
    } else {
      // The field with the error may be scrolled out of view.
      showSnackbar({ text: t('editor.notSaved') });
    }
  }

  const save = useAsyncAction('editor.save', saveForm, t('common.saveFailed'));

  // The screen closes after the render that turns the unsaved-changes prompt off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} isModal />}
      footer={
        <AppButton label={saveLabel} isPending={save.isPending || isSaved} onPress={save.run} />
      }
    >
      {children}
      <View style={styles.restore}>
        <AppButton
          variant="plain"
          label={t('editor.restoreDefaults')}
          onPress={onRestoreDefaults}
        />
      </View>
      <UnsavedChangesPrompt hasChanges={hasChanges && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({ restore: { marginTop: 'auto' } });
