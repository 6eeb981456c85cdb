import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiFailure } from '../../api/ApiOutcome';
import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { Session } from '../../domain/session';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { describeFailure } from './describeFailure';
import { useLocalDeletionButton } from './useLocalDeletionButton';

interface DeleteDataDialogProps {
  user: Session['user'];
  onDismiss: () => void;
}

export function DeleteDataDialog({ user, onDismiss }: DeleteDataDialogProps): ReactNode {
  const { t } = useTranslation();
  const { deletion } = useServices();
  const localDeletionButton = useLocalDeletionButton(user.id);
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  const { run, isPending } = useAsyncAction(
    'deletion.deleteAllData',
    async () => {
      const outcome = await deletion.deleteAllData(user.id);
      if (outcome.result !== 'success') setFailure(outcome);
    },
    t('account.deletion.localFailure'),
  );

  if (failure) {
    return (
      <AppDialog
        title={t('account.deletion.failedTitle')}
        message={t('account.deletion.failedMessage', { reason: describeFailure(t, failure) })}
        actions={[
          localDeletionButton,
          // It takes the confirm button's position, so that a double tap only repeats the request.
          { variant: 'danger', label: t('common.tryAgain'), isPending, onPress: run },
        ]}
        onDismiss={onDismiss}
      >
        <AppText color="onSurfaceVariant">{t('account.deletion.localHint')}</AppText>
      </AppDialog>
    );
  }
  return (
    <AppDialog
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      actions={[
        { variant: 'danger', label: t('account.deletion.confirm'), isPending, onPress: run },
      ]}
      onDismiss={onDismiss}
    >
      <ListGroup>
        <ListRow
          icon="account-remove"
          iconColor="critical"
          title={t('account.deletion.account.title')}
          description={t('account.deletion.account.description', { email: user.email })}
        />
        <ListRow
          icon="cellphone-remove"
          iconColor="critical"
          title={t('account.deletion.phone.title')}
          description={t('account.deletion.phone.description')}
        />
      </ListGroup>
    </AppDialog>
  );
}
