import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { useServices } from '../hooks/useServices';
import { useDeviceState } from '../hooks/useStores';
import { NoticeCard } from './NoticeCard';

/** Says that Bluetooth is off, not permitted or missing. Otherwise it renders nothing. */
export function BluetoothNotice(): ReactNode {
  const { t } = useTranslation();
  const { deviceControls } = useServices();
  const bluetoothState = useDeviceState('bluetoothState');
  const openSettings = useAsyncAction('settings.open', deviceControls.openSystemSettings);
  if (bluetoothState === 'on' || bluetoothState === 'unknown') return null;

  return (
    <NoticeCard
      isProminent
      tone="warning"
      icon="bluetooth-off"
      title={t(`connection.bluetooth.${bluetoothState}.title`)}
      message={t(`connection.bluetooth.${bluetoothState}.message`)}
      onPress={bluetoothState === 'unauthorized' ? openSettings.run : undefined}
    />
  );
}
