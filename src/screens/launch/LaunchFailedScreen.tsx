import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';

export function LaunchFailedScreen(): ReactNode {
  const { t } = useTranslation();
  const retry = useAsyncAction('app.launch', useServices().launch.launchApp);
  return (
    <Screen hasIconPattern footer={<AppButton label={t('common.tryAgain')} onPress={retry.run} />}>
      <EmptyState
        icon="database-alert"
        iconColor="warning"
        title={t('launch.failed.title')}
        message={t('launch.failed.message')}
      />
    </Screen>
  );
}
