import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

interface LocalDeletionButton {
  variant: 'danger';
  label: string;
  isPending: boolean;
  onPress: () => void;
}

/** Returns the dialog action "Delete from this phone only". */
export function useLocalDeletionButton(userId: string): LocalDeletionButton {
  const { t } = useTranslation();
  const { deletion } = useServices();
  const showSnackbar = useSnackbar();

  const { run, isPending } = useAsyncAction(
    'deletion.deleteLocalData',
    async () => {
      await deletion.deleteLocalData(userId);
      showSnackbar({ text: t('account.deletion.deletedLocally') });
    },
    t('account.deletion.localFailure'),
  );

  return { variant: 'danger', label: t('account.deletion.confirmLocal'), isPending, onPress: run };
}
