import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveVehicle } from '../domain/vehicle';
import { useDeviceState } from '../hooks/useStores';
import { BluetoothNotice } from './BluetoothNotice';
import { CodeRequiredNotice } from './CodeRequiredNotice';
import { NoticeCard } from './NoticeCard';

/** Says why a vehicle's values are not live. Renders nothing unless it is disconnected. */
export function ConnectionNotice({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  const { t } = useTranslation();
  const bluetoothState = useDeviceState('bluetoothState');

  if (vehicle.connection !== 'disconnected') return null;
  if (bluetoothState !== 'on' && bluetoothState !== 'unknown') return <BluetoothNotice />;
  if (vehicle.isCodeRequired) {
    return <CodeRequiredNotice vehicleId={vehicle.id} title={t('connection.codeRequired.title')} />;
  }
  return (
    <NoticeCard
      tone="neutral"
      icon="bluetooth-off"
      title={t('connection.states.disconnected')}
      message={t(
        vehicle.lastSeen === null ? 'connection.retrying' : 'connection.showingLastValues',
      )}
    />
  );
}
