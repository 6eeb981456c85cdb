import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { VehicleSideView } from '../../components/illustrations/VehicleSideView';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useServices } from '../../hooks/useServices';
import type { StepProps } from './addVehicleRoutes';
import { getPermissionName } from './getPermissionName';
import { PermissionDeniedScreen } from './PermissionDeniedScreen';
import { StepHeader } from './StepHeader';
import { VEHICLE_TYPES } from './VehicleTypePicker';

export function PermissionStep({ navigation }: StepProps<'PermissionStep'>): ReactNode {
  const { t } = useTranslation();
  const { bluetooth, stores } = useServices();
  const hasLargeText = useHasLargeText();
  const [refusal, setRefusal] = useState<'denied' | 'blocked' | null>(null);

  const openScanStep = useCallback(() => {
    setRefusal(null);
    navigation.navigate('ScanStep');
  }, [navigation]);

  const request = useAsyncAction('bluetooth.requestPermission', async () => {
    const permission = await bluetooth.requestPermission();
    if (permission === 'granted') openScanStep();
    else setRefusal(permission);
  });

  // A permission that is granted in the system settings shows only as a change of state.
  useEffect(() => {
    if (refusal === null) return undefined;
    return stores.device.subscribe(({ bluetoothState }) => {
      if (bluetoothState === 'on' || bluetoothState === 'off') openScanStep();
    });
  }, [openScanStep, refusal, stores]);

  if (refusal !== null) {
    return <PermissionDeniedScreen onRetry={refusal === 'denied' ? request.run : undefined} />;
  }
  return (
    <Screen
      header={<StepHeader stepNumber={1} />}
      footer={
        <AppButton
          label={t('pairing.permission.continue')}
          isPending={request.isPending}
          onPress={request.run}
        />
      }
    >
      <EmptyState
        icon="bluetooth-connect"
        iconColor="secondary"
        title={t('pairing.permission.title')}
        message={t(`pairing.permission.${getPermissionName()}.request`)}
      />
      <ListGroup title={t('pairing.compatibility.title')}>
        {VEHICLE_TYPES.map((type) => (
          <ListRow
            key={type}
            accessible
            title={t(`pairing.compatibility.${type}.title`)}
            description={t(`pairing.compatibility.${type}.description`)}
            trailing={!hasLargeText && <VehicleSideView type={type} width={88} />}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
