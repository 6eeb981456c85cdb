import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../components/AppDialog';
import { ListRow } from '../../components/ListRow';
import type { LiveSensor } from '../../domain/sensor';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useFormatter } from '../../hooks/useStores';

export function RemoveSensorRow({ sensor }: { sensor: LiveSensor }): ReactNode {
  const { t } = useTranslation();
  const { sensors } = useServices();
  const formatter = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeSensor(): Promise<void> {
    await sensors.removeSensor(sensor);
    setIsConfirming(false);
  }

  const remove = useAsyncAction('sensor.remove', removeSensor);

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        iconColor="critical"
        title={t('detail.remove.action')}
        titleColor="critical"
        description={t('detail.remove.description')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <AppDialog
          title={t('detail.remove.title', { name: formatter.formatSensorName(sensor) })}
          message={t('detail.remove.message')}
          actions={[
            {
              label: t('detail.remove.confirm'),
              variant: 'danger',
              isPending: remove.isPending,
              onPress: remove.run,
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
