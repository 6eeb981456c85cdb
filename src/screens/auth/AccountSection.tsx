import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../components/AppDialog';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useStores';
import { AddPasskeyRow } from './AddPasskeyRow';
import { DeleteDataDialog } from './DeleteDataDialog';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices();
  const user = useSessionState('session')?.user;
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deleteData' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  if (!user) return null;

  return (
    <>
      <ListGroup title={t('account.title')}>
        <AddPasskeyRow email={user.email} />
        <ListRow
          icon="logout"
          title={t('account.signOut.label')}
          trailing={null}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon="delete-outline"
          iconColor="critical"
          titleColor="critical"
          title={t('account.deletion.label')}
          trailing={null}
          onPress={() => setOpenDialog('deleteData')}
        />
      </ListGroup>
      {openDialog === 'signOut' && (
        <AppDialog
          title={t('account.signOut.title')}
          message={t('account.signOut.message')}
          actions={[{ label: t('account.signOut.confirm'), onPress: account.signOut }]}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'deleteData' && <DeleteDataDialog user={user} onDismiss={closeDialog} />}
    </>
  );
}
