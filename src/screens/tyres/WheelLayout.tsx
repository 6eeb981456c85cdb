import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  VehicleTopView,
  WHEEL_POSITIONS,
  type WheelPosition,
} from '../../components/illustrations/VehicleTopView';
import type { LiveSensor } from '../../domain/sensor';
import { AXLES, listAxles } from '../../domain/tyres';
import type { VehicleType } from '../../domain/vehicle';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';

/** The top view's width with a margin on each side, as a share of its height. */
const VEHICLE_GAP_RATIO = 0.8;

export type WheelAlignment = 'left' | 'center' | 'right';

type Tyre = LiveSensor<'tyre'>;

interface WheelLayoutProps {
  vehicleType: VehicleType;
  vehicleHeight: number;
  tyres: Tyre[];
  renderWheel: (tyre: Tyre, alignment: WheelAlignment) => ReactNode;
}

/** Puts each tyre beside its wheel on a top view, and the tyres of other positions below it. */
export function WheelLayout({
  vehicleType,
  vehicleHeight,
  tyres,
  renderWheel,
}: WheelLayoutProps): ReactNode {
  // Large text needs the width that the drawing would take.
  const hasVehicle = !useHasLargeText();
  const axles = listAxles(tyres);
  const axleStyle = hasVehicle && {
    gap: vehicleHeight * VEHICLE_GAP_RATIO,
    minHeight: (vehicleHeight - spacing.gap) / 2,
  };

  const findTyre = (position: WheelPosition): Tyre | undefined =>
    tyres.find((tyre) => tyre.position === position);
  const drawnTyres = WHEEL_POSITIONS.map(findTyre);
  const otherTyres = tyres.filter((tyre) => !drawnTyres.includes(tyre));
  const wheelColors: Partial<Record<WheelPosition, ColorName>> = {};
  for (const position of WHEEL_POSITIONS) {
    const tyre = findTyre(position);
    if (tyre) wheelColors[position] = TONE_COLORS[getSensorTone(tyre)].graphic;
  }

  return (
    <>
      {axles.length > 0 && (
        <View style={[styles.axles, hasVehicle && { minHeight: vehicleHeight }]}>
          {hasVehicle && (
            <View style={styles.vehicle}>
              <VehicleTopView type={vehicleType} height={vehicleHeight} {...wheelColors} />
            </View>
          )}
          {axles.map((axle) => {
            const [leftTyre, rightTyre] = AXLES[axle].map(findTyre);
            return (
              <View key={axle} style={[styles.axle, axleStyle]}>
                <View style={styles.wheel}>
                  {leftTyre && renderWheel(leftTyre, hasVehicle ? 'right' : 'center')}
                </View>
                <View style={styles.wheel}>
                  {rightTyre && renderWheel(rightTyre, hasVehicle ? 'left' : 'center')}
                </View>
              </View>
            );
          })}
        </View>
      )}
      {otherTyres.length > 0 && (
        <View style={styles.otherWheels}>
          {otherTyres.map((tyre) => (
            <View key={tyre.id} style={styles.otherWheel}>
              {renderWheel(tyre, 'center')}
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  axles: { justifyContent: 'center', gap: spacing.gap },
  vehicle: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  axle: { flexDirection: 'row', gap: spacing.gutter },
  wheel: { flex: 1 },
  otherWheels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  otherWheel: { flexGrow: 1, flexBasis: '40%' },
});
