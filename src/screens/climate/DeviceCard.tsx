import type { ReactNode } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { TONE_COLORS } from '../../theme/tones';
import { useSensorNavigation } from '../sensor/useSensorNavigation';
import { describeDevice, getDeviceIcon, getDeviceTone } from './hvacDevice';
import { TargetRow } from './TargetRow';

/** A heater or air conditioner on the interior's detail screen. */
export function DeviceCard({ device }: { device: LiveSensor<'hvac'> }): ReactNode {
  const formatter = useFormatter();
  const { openDetail } = useSensorNavigation(device);
  return (
    <ListGroup>
      <ListRow
        icon={getDeviceIcon(device)}
        iconColor={TONE_COLORS[getDeviceTone(device)].graphic}
        title={describeDevice(device, formatter)}
        description={formatter.t('climate.device.openDetail')}
        onPress={openDetail}
      />
      {device.value === null && <TargetRow device={device} />}
    </ListGroup>
  );
}
