import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { describeFailure } from './describeFailure';

export function AddPasskeyRow({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices();
  const showSnackbar = useSnackbar();

  const { run, isPending } = useAsyncAction('account.addPasskey', async () => {
    const outcome = await account.addPasskey();
    // Sign-in replaces this screen, and explains the expiry itself.
    if (outcome.result === 'sessionExpired') return;

    if (outcome.result === 'success') {
      showSnackbar({ text: t('account.passkey.added') });
    } else if (outcome.result !== 'cancelled') {
      showSnackbar({ text: t('account.passkey.failed', { reason: describeFailure(t, outcome) }) });
    }
  });

  return (
    <ListRow
      icon="account-key"
      title={t('account.passkey.add')}
      description={email}
      trailing={isPending ? <ActivityIndicator aria-hidden size={20} /> : undefined}
      aria-busy={isPending}
      isDisabled={isPending}
      onPress={run}
    />
  );
}
