import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveVehicle } from '../domain/vehicle';
import { useGuardMode } from '../hooks/useGuardMode';
import { SwitchRow } from './SwitchRow';

interface GuardModeRowProps {
  vehicle: LiveVehicle;
  title: string;
}

export function GuardModeRow({ vehicle, title }: GuardModeRowProps): ReactNode {
  const { t } = useTranslation();
  const { warningText, setGuardMode } = useGuardMode(vehicle);
  const onIcon = warningText ? 'shield-alert' : 'shield-check';
  return (
    <SwitchRow
      icon={vehicle.guardMode ? onIcon : 'shield-off-outline'}
      iconColor={warningText ? 'warning' : undefined}
      title={title}
      description={warningText ?? t('guard.description')}
      isOn={vehicle.guardMode}
      onColor={warningText ? 'warning' : 'secondary'}
      onChange={setGuardMode}
    />
  );
}
