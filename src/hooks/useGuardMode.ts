import { useTranslation } from 'react-i18next';

import type { LiveVehicle } from '../domain/vehicle';
import { useServices } from './useServices';
import { useSnackbar } from './useSnackbar';
import { useDeviceState, useFormatter, useSensorSelection, useSetting } from './useStores';

type GuardObstacle = 'notConnected' | 'alertTypeOff' | 'notificationsOff' | 'noSensors';

interface GuardMode {
  /** Why guard mode cannot alert although it is on. Null while it is off or armed. */
  warningText: string | null;
  /** True when a change in Settings removes the reason in `warningText`. */
  isBlockedBySettings: boolean;
  setGuardMode: (isOn: boolean) => void;
}

export function useGuardMode(vehicle: LiveVehicle): GuardMode {
  const { t } = useTranslation();
  const { vehicles } = useServices();
  const formatter = useFormatter();
  const showSnackbar = useSnackbar();
  const alertToggles = useSetting('alertToggles');
  const notificationPermission = useDeviceState('notificationPermission');
  const hasWatchedOpening = useSensorSelection(vehicle.id, (sensors) =>
    sensors.some(({ kind, enabled, isStale }) => kind === 'opening' && enabled && !isStale),
  );

  function findObstacle(): GuardObstacle | null {
    if (vehicle.connection !== 'connected') return 'notConnected';
    if (!alertToggles.openingWhileGuarded) return 'alertTypeOff';
    if (notificationPermission !== 'granted') return 'notificationsOff';
    return hasWatchedOpening ? null : 'noSensors';
  }

  const obstacle = findObstacle();
  const obstacleText = obstacle && t(`guard.obstacles.${obstacle}`);

  return {
    warningText: vehicle.guardMode ? obstacleText : null,
    isBlockedBySettings: obstacle === 'alertTypeOff' || obstacle === 'notificationsOff',

    setGuardMode(isOn) {
      const openSensors = vehicles.setGuardMode(vehicle.id, isOn);
      if (openSensors.length > 0) {
        const names = openSensors.map(formatter.formatSensorName).join(', ');
        showSnackbar({ text: t('guard.alreadyOpen', { names }) });
      } else if (isOn) {
        showSnackbar({ text: obstacleText ?? t('guard.turnedOn') });
      }
    },
  };
}
