import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';

interface LocalDeletionButton {
  variant: 'secondary';
  label: string;
  isPending: boolean;
  onPress: () => void;
}

/** Returns the dialog action "Delete from this phone only". */
export function useLocalDeletionButton(userId: string): LocalDeletionButton {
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
