import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../components/AppDialog';
import type { Vehicle } from '../../domain/vehicle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';

interface RemoveVehicleDialogProps {
  vehicle: Vehicle;
  /** Not called after a removal, which unmounts the dialog with its vehicle's card. */
  onDismiss: () => void;
}

export function RemoveVehicleDialog({ vehicle, onDismiss }: RemoveVehicleDialogProps): ReactNode {
  const { t } = useTranslation();
  const { vehicles } = useServices();
  const { run, isPending } = useAsyncAction('vehicle.remove', () =>
    vehicles.removeVehicle(vehicle.id),
  );

  return (
    <AppDialog
      title={t('vehicles.remove.title', { nickname: vehicle.nickname })}
      message={t('vehicles.remove.message')}
      actions={[
        { label: t('vehicles.remove.confirm'), variant: 'danger', isPending, onPress: run },
      ]}
      onDismiss={onDismiss}
    />
  );
}
