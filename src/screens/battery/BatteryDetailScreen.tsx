import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryCard } from '../../components/charts/HistoryCard';
import type { VesselShape } from '../../components/gauges/vesselGeometry';
import { useFormatter } from '../../hooks/useStores';
import { ReadingValue } from '../sensor/ReadingValue';
import { selectField } from '../sensor/selectField';
import { SensorDetailLayout } from '../sensor/SensorDetailLayout';
import type { SensorScreenProps } from '../sensor/SensorScreenProps';
import { describeLimits } from '../sensor/sensorText';
import { VesselCard } from '../sensor/VesselCard';
import { BatteryLimitNotice } from './BatteryLimitNotice';

const BATTERY_SHAPE: VesselShape = {
  fittingsPath: 'M42 18V7a4 4 0 0 1 4-4h28a4 4 0 0 1 4 4v11z',
  bodyPath:
    'M26 16h68a14 14 0 0 1 14 14v142a14 14 0 0 1-14 14H26a14 14 0 0 1-14-14V30a14 14 0 0 1 14-14z',
  // Five cells, each a fifth of the charge.
  contentPath: [23, 55, 87, 119, 151]
    .map((y) => `M25 ${y}h70a6 6 0 0 1 6 6v16a6 6 0 0 1-6 6H25a6 6 0 0 1-6-6v-16a6 6 0 0 1 6-6z`)
    .join(''),
  symbolPath: 'M65 75l-20 30h12l-3 22 21-31H63z',
  emptyY: 179,
  fullY: 23,
  markX: 112,
  waveHeight: 0,
};

export function BatteryDetailScreen({ vehicle, sensor }: SensorScreenProps<'battery'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const charge = selectField(sensor, 'value');
  const voltage = selectField(sensor, 'value2');
  const hasVoltage = sensor.value2 !== null;

  return (
    <SensorDetailLayout
      vehicle={vehicle}
      sensor={sensor}
      limitsSummary={describeLimits(sensor, formatter)}
    >
      <VesselCard sensor={sensor} shape={BATTERY_SHAPE}>
        {hasVoltage && <ReadingValue sensor={sensor} field="value2" variant="mediumValue" />}
      </VesselCard>
      <BatteryLimitNotice sensor={charge} />
      <BatteryLimitNotice sensor={voltage} />
      <HistoryCard sensor={charge} title={t('battery.value.name')} />
      {hasVoltage && (
        <HistoryCard sensor={voltage} field="value2" title={t('battery.value2.name')} />
      )}
    </SensorDetailLayout>
  );
}
