import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveVehicle } from '../domain/vehicle';
import { useDeviceState } from '../hooks/useStores';
import { BluetoothNotice } from './BluetoothNotice';
import { NoticeCard } from './NoticeCard';

/** Says why a vehicle's values are not live. Renders nothing unless it is disconnected. */
export function ConnectionNotice({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bluetoothState = useDeviceState('bluetoothState');

  if (vehicle.connection !== 'disconnected') return null;
  if (bluetoothState !== 'on' && bluetoothState !== 'unknown') return <BluetoothNotice />;
  if (vehicle.isCodeRequired) {
    return (
      <NoticeCard
        isProminent
        tone="warning"
        icon="key-alert"
        title={t('connection.codeRequired.title')}
        message={t('connection.codeRequired.message')}
        onPress={() => navigation.navigate('PairingCode', { vehicleId: vehicle.id })}
      />
    );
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
