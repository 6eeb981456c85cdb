import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { VehicleTopView } from '../../components/illustrations/VehicleTopView';
import { ValueText } from '../../components/ValueText';
import type { MeasuredAngles } from '../../domain/level';
import { calculateMotorhomeLifts, type MotorhomeWheel } from '../../domain/levelLifts';
import type { VehicleDimensions } from '../../domain/vehicle';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';

function WheelLift({ wheel, liftCm }: { wheel: MotorhomeWheel; liftCm: number }): ReactNode {
  const { t } = useTranslation();
  const name = t(`sensors.positions.${wheel}`);
  const number = useFormatter().formatNumber(liftCm);
  return (
    <View
      accessible
      aria-label={`${name}, ${t('level.centimeters.spoken', { number })}`}
      style={styles.wheel}
    >
      <ValueText
        number={number}
        unit={t('level.centimeters.symbol')}
        tone={liftCm > 0 ? 'warning' : 'neutral'}
        variant="mediumValue"
      />
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {name}
      </AppText>
    </View>
  );
}

interface MotorhomeLiftsCardProps {
  angles: MeasuredAngles;
  dimensions: VehicleDimensions;
}

export function MotorhomeLiftsCard({ angles, dimensions }: MotorhomeLiftsCardProps): ReactNode {
  const { t } = useTranslation();
  const { lowEnd, lowSide, wheelLiftsCm } = calculateMotorhomeLifts(angles, dimensions);
  const parts = [lowEnd, lowSide]
    .filter((part) => part !== null)
    .map((part) => t(`level.motorhome.parts.${part}`))
    .join(t('level.motorhome.partSeparator'));
  const getWheelColor = (wheel: MotorhomeWheel): ColorName =>
    wheelLiftsCm[wheel] > 0 ? 'warning' : 'onSurfaceVariant';

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="bodyStrong" isCentered>
        {t('level.motorhome.raise', { parts })}
      </AppText>
      <View style={styles.row}>
        <View style={styles.side}>
          <WheelLift wheel="FL" liftCm={wheelLiftsCm.FL} />
          <WheelLift wheel="RL" liftCm={wheelLiftsCm.RL} />
        </View>
        <VehicleTopView
          type="motorhome"
          height={108}
          FL={getWheelColor('FL')}
          FR={getWheelColor('FR')}
          RL={getWheelColor('RL')}
          RR={getWheelColor('RR')}
        />
        <View style={styles.side}>
          <WheelLift wheel="FR" liftCm={wheelLiftsCm.FR} />
          <WheelLift wheel="RR" liftCm={wheelLiftsCm.RR} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, gap: spacing.gutter },
  wheel: { alignItems: 'center' },
});
