import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/IconDisc';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import { drawbarRule } from '../../domain/rules/drawbarRule';
import { tyreRule } from '../../domain/rules/tyreRule';
import { getSensorPosition, type SensorIdentity } from '../../domain/sensor';
import { useFormatter, useSensorSelection } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { useSensorNavigation } from '../sensor/useSensorNavigation';
import { listTileSensorIds } from './listTileSensorIds';

/** The kinds whose default limits are wrong for many vehicles. */
type CheckedKind = 'drawbar' | 'tyre';

function useUnconfirmedSensorIds(vehicleId: string, kind: CheckedKind): string[] {
  return useSensorSelection(vehicleId, (sensors) => {
    const unconfirmedSensors = sensors.filter(({ hasSavedThresholds }) => !hasSavedThresholds);
    return listTileSensorIds(unconfirmedSensors, [kind]);
  });
}

function EditorLinkRow({ kind, ...identity }: SensorIdentity & { kind: CheckedKind }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { openLimits } = useSensorNavigation(identity);
  // One row stands for all the tyres.
  const position = kind === 'tyre' ? null : getSensorPosition(kind, identity.id);
  return (
    <ListRow
      icon={SENSOR_ICONS[kind]}
      title={t('editor.title', { name: formatter.formatSensorName({ kind, position }) })}
      description={t(`overview.checkLimits.${kind}`, {
        max: formatter.formatLimit(drawbarRule.defaultThresholds.maxKg, 'mass'),
        target: formatter.formatLimit(tyreRule.defaultThresholds.targetBar, 'pressure'),
      })}
      onPress={openLimits}
    />
  );
}

/** Leads to each editor whose default the owner has not confirmed. Otherwise it renders nothing. */
export function CheckLimitsCard({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation();
  const drawbarIds = useUnconfirmedSensorIds(vehicleId, 'drawbar');
  const tyreIds = useUnconfirmedSensorIds(vehicleId, 'tyre');
  if (drawbarIds.length === 0 && tyreIds.length === 0) return null;

  return (
    <ListGroup>
      <View style={styles.header}>
        <IconDisc icon="tune-variant" color="warning" size={38} />
        <View style={styles.text}>
          <AppText role="heading" variant="bodyStrong">
            {t('overview.checkLimits.title')}
          </AppText>
          <AppText variant="detail" color="onSurfaceVariant">
            {t('overview.checkLimits.message')}
          </AppText>
        </View>
      </View>
      {drawbarIds.map((id) => (
        <EditorLinkRow key={id} kind="drawbar" vehicleId={vehicleId} id={id} />
      ))}
      {tyreIds.map((id) => (
        <EditorLinkRow key={id} kind="tyre" vehicleId={vehicleId} id={id} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.card },
  text: { flex: 1, gap: 2 },
});
