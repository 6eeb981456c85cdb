import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { TargetDialog } from './TargetDialog';

/** Sets the owner's target for a device whose frames carry none. */
export function TargetRow({ device }: { device: LiveSensor<'hvac'> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const target = formatter.formatLimit(device.thresholds.targetCelsius, 'temperature');

  return (
    <>
      <ListRow
        icon="thermostat"
        title={t('climate.target.title')}
        description={t('climate.target.description')}
        aria-label={t('climate.target.label', { target })}
        trailing={
          <AppText variant="smallValue" color="primary">
            {target}
          </AppText>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Portal>
          <TargetDialog device={device} onClose={() => setIsEditing(false)} />
        </Portal>
      )}
    </>
  );
}
