import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryCard } from '../../components/charts/HistoryCard';
import { NoticeCard } from '../../components/NoticeCard';
import { getTyreZone } from '../../domain/tyres';
import { useFormatter } from '../../hooks/useStores';
import { SensorDetailLayout } from '../sensor/SensorDetailLayout';
import type { SensorScreenProps } from '../sensor/SensorScreenProps';
import { useSensorNavigation } from '../sensor/useSensorNavigation';
import { describeTarget } from './tyreText';
import { WheelSelectorCard } from './WheelSelectorCard';

/** Shows every tyre. `sensor` is the selected one. */
export function TyresDetailScreen({ vehicle, sensor }: SensorScreenProps<'tyre'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { openLimits } = useSensorNavigation(sensor);
  const { targetBar } = sensor.thresholds;
  const target = formatter.formatLimit(targetBar, 'pressure');
  const zone = getTyreZone(sensor);

  return (
    <SensorDetailLayout
      vehicle={vehicle}
      sensor={sensor}
      title={t('tyres.title')}
      isInGroup
      limitsSummary={describeTarget(targetBar, formatter)}
    >
      <WheelSelectorCard vehicle={vehicle} sensor={sensor} />
      {zone !== 'ok' && !sensor.isStale && (
        <NoticeCard
          tone={sensor.status}
          icon={zone === 'high' ? 'thermometer-high' : 'car-tire-alert'}
          title={t(`tyres.advice.${zone}.title`)}
          message={t(`tyres.advice.${zone}.message`)}
        />
      )}
      {!sensor.hasSavedThresholds && (
        <NoticeCard
          tone="warning"
          icon="tune-variant"
          title={t('tyres.unconfirmed.title')}
          message={t('tyres.unconfirmed.message', { target })}
          onPress={openLimits}
        />
      )}
      <HistoryCard sensor={sensor} />
    </SensorDetailLayout>
  );
}
