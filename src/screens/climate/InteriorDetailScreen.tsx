import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryCard } from '../../components/charts/HistoryCard';
import type { VesselShape } from '../../components/gauges/vesselGeometry';
import { NoticeCard } from '../../components/NoticeCard';
import { findExceededLimit } from '../../domain/limits';
import { useFormatter, useSensorsOfKind } from '../../hooks/useStores';
import { SensorDetailLayout } from '../sensor/SensorDetailLayout';
import type { SensorScreenProps } from '../sensor/SensorScreenProps';
import { describeLimits } from '../sensor/sensorText';
import { VesselCard } from '../sensor/VesselCard';
import { DeviceCard } from './DeviceCard';

const THERMOMETER_SHAPE: VesselShape = {
  // The graduations beside the stem.
  fittingsPath: 'M26 14h12M32 30h6M26 46h12M32 62h6M26 78h12M32 94h6M26 110h12M32 126h6',
  bodyPath: 'M46 20a18 18 0 0 1 36 0v112a30 30 0 1 1-36 0z',
  contentPath: 'M53 20a11 11 0 0 1 22 0v115.8a23 23 0 1 1-22 0z',
  emptyY: 126,
  fullY: 14,
  markX: 86,
  waveHeight: 0,
};

export function InteriorDetailScreen({
  vehicle,
  sensor,
}: SensorScreenProps<'interiorTemp'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const devices = useSensorsOfKind(vehicle.id, 'hvac');
  const isOnlyOffTarget = sensor.isHvacIneffective && !findExceededLimit(sensor.limits, sensor);

  return (
    <SensorDetailLayout
      vehicle={vehicle}
      sensor={sensor}
      limitsSummary={describeLimits(sensor, formatter)}
    >
      <VesselCard
        sensor={sensor}
        shape={THERMOMETER_SHAPE}
        statusLabel={isOnlyOffTarget ? t('climate.ineffective.status') : undefined}
      />
      {sensor.isHvacIneffective && (
        <NoticeCard
          tone="warning"
          title={t('climate.ineffective.title')}
          message={t('climate.ineffective.message')}
        />
      )}
      {devices.map((device) => (
        <DeviceCard key={device.id} device={device} />
      ))}
      <HistoryCard sensor={sensor} />
    </SensorDetailLayout>
  );
}
