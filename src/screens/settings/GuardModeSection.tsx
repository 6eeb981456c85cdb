import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GuardModeRow } from '../../components/GuardModeRow';
import { ListGroup } from '../../components/ListGroup';
import { useVehicles } from '../../hooks/useStores';

export function GuardModeSection(): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  if (vehicles.length === 0) return null;

  return (
    <ListGroup title={t('guard.title')}>
      {vehicles.map((vehicle) => (
        <GuardModeRow key={vehicle.id} vehicle={vehicle} title={vehicle.nickname} />
      ))}
    </ListGroup>
  );
}
