import type { ReactNode } from 'react';

import { SENSOR_ICONS } from '../../components/sensorIcons';
import { findExceededLimit } from '../../domain/limits';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter, useSensorsOfKind } from '../../hooks/useStores';
import type { Formatter } from '../../i18n/formatter';
import { getSensorTone } from '../../theme/tones';
import { describeStatus } from '../sensor/numericSensorText';
import { ReadingValue } from '../sensor/ReadingValue';
import { SensorTile } from '../sensor/SensorTile';
import { TileCaption } from '../sensor/TileCaption';
import { TileHeader } from '../sensor/TileHeader';
import { describeDevice, getDeviceIcon, getDeviceTone } from './hvacDevice';

function listStatusLabels(sensor: LiveSensor<'interiorTemp'>, formatter: Formatter): string[] {
  if (sensor.isStale) return [formatter.formatLastSeen(sensor.lastSeen)];

  const labels: string[] = [];
  if (findExceededLimit(sensor.limits, sensor)) labels.push(describeStatus(sensor, formatter));
  if (sensor.isHvacIneffective) labels.push(formatter.t('climate.ineffective.title'));
  return labels;
}

export function InteriorTile({ sensor }: { sensor: LiveSensor<'interiorTemp'> }): ReactNode {
  const formatter = useFormatter();
  // A stale tile says "last seen" once, and not again for each stale device.
  const devices = useSensorsOfKind(sensor.vehicleId, 'hvac').filter(
    (device) => !(device.isStale && sensor.isStale),
  );
  const tone = getSensorTone(sensor);
  const name = formatter.formatSensorName(sensor);
  const statusLabels = listStatusLabels(sensor, formatter);
  const spokenParts = [
    name,
    formatter.formatSpokenReading(sensor),
    ...statusLabels,
    ...devices.map((device) => describeDevice(device, formatter)),
  ];

  return (
    <SensorTile sensor={sensor} spokenParts={spokenParts}>
      <TileHeader icon={SENSOR_ICONS.interiorTemp} title={name} tone={tone} />
      <ReadingValue sensor={sensor} variant="tileValue" />
      {devices.map((device) => (
        <TileCaption
          key={device.id}
          icon={getDeviceIcon(device)}
          text={describeDevice(device, formatter)}
          tone={getDeviceTone(device)}
        />
      ))}
      {statusLabels.map((label) => (
        <TileCaption key={label} text={label} tone={tone} />
      ))}
    </SensorTile>
  );
}
