import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { getPermissionName } from './getPermissionName';
import { StepHeader } from './StepHeader';

interface PermissionDeniedScreenProps {
  /** Omitted once the system no longer prompts. */
  onRetry?: () => void;
}

export function PermissionDeniedScreen({ onRetry }: PermissionDeniedScreenProps): ReactNode {
  const { t } = useTranslation();
  const { deviceControls } = useServices();
  const openSettings = useAsyncAction('settings.open', deviceControls.openSystemSettings);
  const permissionName = getPermissionName();

  return (
    <Screen
      header={<StepHeader stepNumber={1} />}
      footer={
        <>
          <AppButton icon="cog" label={t('common.openSettings')} onPress={openSettings.run} />
          {onRetry && (
            <AppButton variant="secondary" label={t('common.tryAgain')} onPress={onRetry} />
          )}
        </>
      }
    >
      <EmptyState
        icon={permissionName === 'location' ? 'map-marker-off' : 'bluetooth-off'}
        iconColor="warning"
        title={t(`pairing.permission.${permissionName}.deniedTitle`)}
        message={t(`pairing.permission.${permissionName}.deniedMessage`)}
      />
    </Screen>
  );
}
