import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SensorKind } from '../../domain/sensorRules';
import type { LiveVehicle } from '../../domain/vehicle';
import { useSensorSelection } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { listTileSensorIds } from './listTileSensorIds';
import { OverviewTile } from './OverviewTile';

interface TileSectionLayout {
  kinds: SensorKind[];
  /** At the default text size. Without it, each tile takes a whole row. */
  minTileWidth?: number;
}

const SECTIONS: TileSectionLayout[] = [
  { kinds: ['gasLeak', 'opening'], minTileWidth: 148 },
  { kinds: ['drawbar'] },
  { kinds: ['freshTank', 'wasteTank', 'gasLevel'], minTileWidth: 101 },
  { kinds: ['battery', 'interiorTemp'], minTileWidth: 136 },
  { kinds: ['hvac'], minTileWidth: 148 },
  { kinds: ['tyre'] },
];

interface TileSectionProps extends TileSectionLayout {
  vehicle: LiveVehicle;
}

/** Puts as many tiles in a row as fit, and stretches them to fill it. */
function TileSection({ vehicle, kinds, minTileWidth }: TileSectionProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const sensorIds = useSensorSelection(vehicle.id, (sensors) => listTileSensorIds(sensors, kinds));
  if (sensorIds.length === 0) return null;

  const flexBasis = minTileWidth === undefined ? '100%' : minTileWidth * Math.max(fontScale, 1);
  return (
    <View style={styles.section}>
      {sensorIds.map((sensorId) => (
        <View key={sensorId} style={[styles.cell, { flexBasis }]}>
          <OverviewTile vehicle={vehicle} sensorId={sensorId} />
        </View>
      ))}
    </View>
  );
}

export function TileGrid({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  return SECTIONS.map((section) => (
    <TileSection key={section.kinds[0]} vehicle={vehicle} {...section} />
  ));
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  cell: { flexGrow: 1, flexShrink: 1 },
});
