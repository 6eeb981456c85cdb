import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryCard } from '../../components/charts/HistoryCard';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { useFormatter } from '../../hooks/useStores';
import { SensorDetailLayout } from '../sensor/SensorDetailLayout';
import type { SensorScreenProps } from '../sensor/SensorScreenProps';
import { describeLimits } from '../sensor/sensorText';
import { useSensorNavigation } from '../sensor/useSensorNavigation';
import { DrawbarDialCard } from './DrawbarDialCard';
import { LoadingAdvice } from './LoadingAdvice';

export function DrawbarDetailScreen({ vehicle, sensor }: SensorScreenProps<'drawbar'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { openLimits } = useSensorNavigation(sensor);
  useScreenAwake();

  return (
    <SensorDetailLayout
      vehicle={vehicle}
      sensor={sensor}
      limitsSummary={describeLimits(sensor, formatter)}
      extraRow={
        <ListRow
          icon="help-circle-outline"
          title={t('drawbar.measuring.title')}
          onPress={() => navigation.navigate('DrawbarMeasuring')}
        />
      }
    >
      <DrawbarDialCard sensor={sensor} />
      {!sensor.hasSavedThresholds && (
        <NoticeCard
          tone="warning"
          icon="tune-variant"
          title={t('drawbar.unconfirmed.title')}
          message={t('drawbar.unconfirmed.message', {
            max: formatter.formatLimit(sensor.thresholds.maxKg, 'mass'),
          })}
          onPress={openLimits}
        />
      )}
      {!sensor.isStale && <LoadingAdvice vehicle={vehicle} sensor={sensor} />}
      <HistoryCard sensor={sensor} criticalLimitLabel={t('drawbar.stats.maximum')} />
    </SensorDetailLayout>
  );
}
