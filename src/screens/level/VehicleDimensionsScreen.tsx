import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../components/form/EditorScreen';
import { NumberStepperCard } from '../../components/form/NumberStepperCard';
import { DIMENSION_FIELDS } from '../../domain/levelLifts';
import { DEFAULT_DIMENSIONS, type Vehicle } from '../../domain/vehicle';
import { useNumberForm } from '../../hooks/useNumberForm';
import { useServices } from '../../hooks/useServices';
import { useVehicle } from '../../hooks/useStores';
import type { RootScreenProps } from '../../routes';
import { DimensionsDiagram } from './DimensionsDiagram';

function DimensionsEditor({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { vehicles } = useServices();
  const form = useNumberForm(DIMENSION_FIELDS, vehicle.dimensions);

  return (
    <EditorScreen
      title={t('level.dimensions.title')}
      subtitle={vehicle.nickname}
      saveLabel={t('level.dimensions.save')}
      hasChanges={form.hasChanges}
      onValidate={form.validateFields}
      onSave={() => vehicles.updateVehicle(vehicle.id, { dimensions: form.values })}
      onRestoreDefaults={() => form.setValues(DEFAULT_DIMENSIONS)}
    >
      <DimensionsDiagram vehicleType={vehicle.type} dimensions={form.values} />
      <NumberStepperCard
        label={t('level.dimensions.track.label')}
        description={t('level.dimensions.track.description')}
        control={form.getControl('trackMeters')}
      />
      <NumberStepperCard
        label={t(`level.dimensions.wheelbase.${vehicle.type}.label`)}
        description={t(`level.dimensions.wheelbase.${vehicle.type}.description`)}
        control={form.getControl('wheelbaseMeters')}
      />
    </EditorScreen>
  );
}

export function VehicleDimensionsScreen({
  route,
}: RootScreenProps<'VehicleDimensions'>): ReactNode {
  const vehicle = useVehicle(route.params.vehicleId);
  return vehicle && <DimensionsEditor vehicle={vehicle} />;
}
