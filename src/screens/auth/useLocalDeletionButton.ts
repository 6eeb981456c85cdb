import { useTranslation } from 'react-i18next';

import type { DialogAction } from '../../components/AppDialog';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';

/** Returns the dialog action "Delete from this phone only". */
export function useLocalDeletionButton(userId: string): DialogAction {
  const { t } = useTranslation();
  const { deletion } = useServices();
  const { run, isPending } = useAsyncAction(
    'deletion.deleteLocalData',
    () => deletion.deleteLocalData(userId),
    t('account.deletion.localFailure'),
  );
  return {
    variant: 'secondary',
    label: t('account.deletion.confirmLocal'),
    isPending,
    onPress: run,
  };
}
