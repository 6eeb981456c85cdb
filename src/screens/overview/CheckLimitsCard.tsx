import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import { drawbarRule } from '../../domain/rules/drawbarRule';
import { tyreRule } from '../../domain/rules/tyreRule';
import { getSensorPosition, type SensorIdentity } from '../../domain/sensor';
import { useFormatter, useSensorSelection } from '../../hooks/useStores';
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
      <ListRow
        accessible
        role="heading"
        icon="tune-variant"
        iconColor="warning"
        title={t('overview.checkLimits.title')}
        titleColor="warning"
        description={t('overview.checkLimits.message')}
      />
      {drawbarIds.map((id) => (
        <EditorLinkRow key={id} kind="drawbar" vehicleId={vehicleId} id={id} />
      ))}
      {tyreIds.map((id) => (
        <EditorLinkRow key={id} kind="tyre" vehicleId={vehicleId} id={id} />
      ))}
    </ListGroup>
  );
}
