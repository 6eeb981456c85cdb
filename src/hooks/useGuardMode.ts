import { useTranslation } from 'react-i18next';

import type { LiveVehicle } from '../domain/vehicle';
import { useServices } from './useServices';
import { useSnackbar } from './useSnackbar';
import { useDeviceState, useFormatter, useSensorSelection, useSetting } from './useStores';

interface GuardMode {
  /** Why guard mode cannot alert although it is on. Null while it is off or armed. */
  warningText: string | null;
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

  function describeObstacle(): string | null {
    if (vehicle.connection !== 'connected') return t('guard.obstacles.notConnected');
    if (!alertToggles.openingWhileGuarded) return t('guard.obstacles.alertTypeOff');
    if (notificationPermission !== 'granted') return t('guard.obstacles.notificationsOff');
    return hasWatchedOpening ? null : t('guard.obstacles.noSensors');
  }

  return {
    warningText: vehicle.guardMode ? describeObstacle() : null,

    setGuardMode(isOn) {
      const openSensors = vehicles.setGuardMode(vehicle.id, isOn);
      if (openSensors.length > 0) {
        const names = openSensors.map(formatter.formatSensorName).join(', ');
        showSnackbar({ text: t('guard.alreadyOpen', { names }) });
      } else if (isOn) {
        showSnackbar({ text: describeObstacle() ?? t('guard.turnedOn') });
      }
    },
  };
}
