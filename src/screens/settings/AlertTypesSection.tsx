import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import { SwitchRow } from '../../components/SwitchRow';
import { ALERT_TYPES, type AlertType } from '../../domain/alertEvent';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStores';

const ALERT_TYPE_ICONS: Record<AlertType, IconName> = {
  gasLeak: SENSOR_ICONS.gasLeak,
  openingWhileGuarded: SENSOR_ICONS.opening,
  drawbarHigh: SENSOR_ICONS.drawbar,
  tyreLow: 'car-tire-alert',
  tyreHigh: SENSOR_ICONS.tyre,
  tankLow: SENSOR_ICONS.freshTank,
  gasLow: SENSOR_ICONS.gasLevel,
  batteryLow: SENSOR_ICONS.battery,
  tempOutOfRange: SENSOR_ICONS.interiorTemp,
};

export function AlertTypesSection(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  const alertToggles = useSetting('alertToggles');

  return (
    <ListGroup title={t('settings.alertTypes.title')}>
      {ALERT_TYPES.map((type) => {
        const isAlwaysOn = type === 'gasLeak';
        return (
          <SwitchRow
            key={type}
            icon={ALERT_TYPE_ICONS[type]}
            title={t(`settings.alertTypes.names.${type}`)}
            description={isAlwaysOn ? t('settings.alertTypes.alwaysOn') : undefined}
            isOn={isAlwaysOn || alertToggles[type]}
            isLocked={isAlwaysOn}
            onChange={(isOn) => settings.setAlertToggle(type, isOn)}
          />
        );
      })}
    </ListGroup>
  );
}
