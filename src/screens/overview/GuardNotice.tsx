import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import type { LiveVehicle } from '../../domain/vehicle';
import { useGuardMode } from '../../hooks/useGuardMode';
import type { VehicleTabParamList } from '../../routes';

/** Says why guard mode cannot alert although it is on. Otherwise it renders nothing. */
export function GuardNotice({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<VehicleTabParamList>>();
  const { warningText, isBlockedBySettings } = useGuardMode(vehicle);
  if (warningText === null) return null;

  return (
    <NoticeCard
      isProminent
      tone="warning"
      icon="shield-alert"
      title={t('overview.guardNotArmed')}
      message={warningText}
      onPress={isBlockedBySettings ? () => navigation.navigate('VehicleSettings') : undefined}
    />
  );
}
