import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { LevelSource, MeasuredAngles } from '../../domain/level';
import type { Vehicle } from '../../domain/vehicle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { spacing } from '../../theme/metrics';

type LevelReferences = Vehicle['levelReferences'];

interface ReferenceControlsProps {
  vehicle: Vehicle;
  source: LevelSource;
  /** As `source` measures them, with no reference applied. */
  rawAngles: MeasuredAngles;
}

/** Sets, shows and clears the reference of `source`. Each change offers Undo. */
export function ReferenceControls({
  vehicle,
  source,
  rawAngles: { pitch, roll },
}: ReferenceControlsProps): ReactNode {
  const { t } = useTranslation();
  const { vehicles } = useServices();
  const showSnackbar = useSnackbar();
  const { [source]: reference, ...otherReferences } = vehicle.levelReferences;

  const saveReferences = (levelReferences: LevelReferences): Promise<void> =>
    vehicles.updateVehicle(vehicle.id, { levelReferences });
  const undo = useAsyncAction('level.undoReference', saveReferences, t('common.saveFailed'));

  async function saveWithUndo(references: LevelReferences, snackbarText: string): Promise<void> {
    const previousReferences = vehicle.levelReferences;
    await saveReferences(references);
    showSnackbar({
      text: snackbarText,
      action: { label: t('level.reference.undo'), onPress: () => undo.run(previousReferences) },
    });
  }

  const save = useAsyncAction('level.saveReference', saveWithUndo, t('common.saveFailed'));

  function setReference(): void {
    save.run({ ...otherReferences, [source]: { pitch, roll } }, t('level.reference.saved'));
  }

  function clearReference(): void {
    save.run(otherReferences, t('level.reference.cleared'));
  }

  return (
    <View style={styles.controls}>
      {reference && (
        <ListGroup>
          <ListRow
            icon="crosshairs-gps"
            iconColor="advisory"
            title={t('level.reference.title')}
            description={t(`level.reference.descriptions.${source}`)}
            trailing={
              <AppButton
                variant="link"
                label={t('level.reference.clear')}
                onPress={clearReference}
              />
            }
          />
        </ListGroup>
      )}
      <AppButton
        variant="secondary"
        icon="crosshairs-gps"
        label={t('level.reference.set')}
        isDisabled={roll === null}
        onPress={setReference}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.gap, marginTop: 'auto' } });
