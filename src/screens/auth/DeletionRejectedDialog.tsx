import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { useServices } from '../../hooks/useServices';
import { useLocalDeletionButton } from './useLocalDeletionButton';

/**
 * A 401 leads to Sign-in, as a successful deletion does, so this dialog states the difference. If
 * the account was deleted on another phone, it is also the only way to delete the local data.
 */
export function DeletionRejectedDialog({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { deletion } = useServices();
  const localDeletionButton = useLocalDeletionButton(userId);
  return (
    <AppDialog
      title={t('account.deletion.failedTitle')}
      message={t('account.deletion.rejectedMessage')}
      actions={[localDeletionButton]}
      dismissLabel={t('account.deletion.signInAgain')}
      onDismiss={deletion.dismissRejection}
    >
      <AppText color="onSurfaceVariant">{t('account.deletion.localHint')}</AppText>
    </AppDialog>
  );
}
