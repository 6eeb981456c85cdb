import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import { TileHeader } from '../../components/TileHeader';
import type { LiveSensor } from '../../domain/sensor';
import { findMostUrgentSensor } from '../../domain/sensorGroup';
import type { VehicleType } from '../../domain/vehicle';
import { useFormatter, useSensorsOfKind } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { getGroupTone } from '../../theme/tones';
import { useSensorNavigation } from '../sensor/useSensorNavigation';
import { describeDefaultTargets, describeTyre, summarizeTyres } from './tyreText';
import { WheelLayout } from './WheelLayout';
import { WheelReading } from './WheelReading';

interface TyresTileProps {
  sensor: LiveSensor<'tyre'>;
  vehicleType: VehicleType;
}

/** One tile for every tyre of `sensor`'s vehicle. */
export function TyresTile({ sensor, vehicleType }: TyresTileProps): ReactNode {
  const formatter = useFormatter();
  const tyres = useSensorsOfKind(sensor.vehicleId, 'tyre');
  const { openDetail } = useSensorNavigation(findMostUrgentSensor(tyres) ?? sensor);
  const tone = getGroupTone(tyres);
  const title = formatter.t('tyres.title');
  const summary = summarizeTyres(tyres, formatter);
  const defaultTargetsText = describeDefaultTargets(tyres, formatter);
  const hasLiveTyre = tyres.some(({ isStale }) => !isStale);
  const spokenTyres = tyres.map((tyre) => describeTyre(tyre, formatter));
  const label = [title, summary, ...spokenTyres, defaultTargetsText].filter(Boolean).join(', ');

  return (
    <Card tone={tone} aria-label={label} onPress={openDetail} style={styles.card}>
      <TileHeader icon={SENSOR_ICONS.tyre} title={title} tone={tone} statusLabel={summary} />
      <WheelLayout
        vehicleType={vehicleType}
        vehicleHeight={104}
        tyres={tyres}
        renderWheel={(tyre, alignment) => (
          <WheelReading
            tyre={tyre}
            alignment={alignment}
            variant="mediumValue"
            hasLastSeen={tyre.isStale && hasLiveTyre}
          />
        )}
      />
      {defaultTargetsText !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {defaultTargetsText}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
