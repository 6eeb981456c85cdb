import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GuardModeRow } from '../../components/GuardModeRow';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useSensorsOfKind } from '../../hooks/useStores';
import { SensorDetailLayout } from '../sensor/SensorDetailLayout';
import type { SensorScreenProps } from '../sensor/SensorScreenProps';
import { OpeningsActivityCard } from './OpeningsActivityCard';
import { OpeningsSummaryCard } from './OpeningsSummaryCard';

/** Shows every door and window. `sensor` is the selected one. */
export function OpeningsDetailScreen({ vehicle, sensor }: SensorScreenProps<'opening'>): ReactNode {
  const { t } = useTranslation();
  const { sensors } = useServices();
  const openings = useSensorsOfKind(vehicle.id, 'opening');
  const setAlertsEnabled = useAsyncAction(
    'opening.setAlertsEnabled',
    (enabled: boolean) => sensors.saveSettings(sensor, { thresholds: sensor.thresholds, enabled }),
    t('common.saveFailed'),
  );

  return (
    <SensorDetailLayout
      vehicle={vehicle}
      sensor={sensor}
      title={t('openings.title')}
      isInGroup
      extraRow={
        <SwitchRow
          icon={sensor.enabled ? 'bell-outline' : 'bell-off-outline'}
          title={t('editor.alerts.title')}
          description={t('openings.alertsDescription')}
          isOn={sensor.enabled}
          onChange={setAlertsEnabled.run}
        />
      }
    >
      <OpeningsSummaryCard vehicleType={vehicle.type} openings={openings} />
      <ListGroup>
        <GuardModeRow vehicle={vehicle} title={t('guard.title')} />
      </ListGroup>
      <OpeningsActivityCard openings={openings} selectedId={sensor.id} />
    </SensorDetailLayout>
  );
}
