import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLevelStatus, type MeasuredAngles } from '../../domain/level';
import type { VehicleType } from '../../domain/vehicle';
import { spacing } from '../../theme/metrics';
import { AngleTile } from './AngleTile';
import { Bubble } from './Bubble';
import { GaugeFace } from './GaugeFace';
import { LEVEL_TONES } from './levelTones';

const AXES = ['pitch', 'roll'] as const;

interface TiltDisplayProps {
  angles: MeasuredAngles | null;
  /** When false, `angles` are shown in grey and are not judged. */
  isLive: boolean;
  vehicleType: VehicleType;
}

/** The spirit level, with a tile for each axis below it. */
export function TiltDisplay({ angles, isLive, vehicleType }: TiltDisplayProps): ReactNode {
  const { t } = useTranslation();
  const status = angles && isLive ? getLevelStatus(angles) : 'unknown';
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t(`level.gauge.labels.${status}`)}
        style={styles.gauge}
      >
        <View style={styles.square}>
          <GaugeFace status={status} />
          {angles && <Bubble angles={angles} tone={LEVEL_TONES[status]} />}
        </View>
      </View>
      <View style={styles.tiles}>
        {AXES.map((axis) => (
          <AngleTile
            key={axis}
            axis={axis}
            degrees={angles?.[axis] ?? null}
            isLive={isLive}
            vehicleType={vehicleType}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center', width: '72%', maxWidth: 340, marginVertical: spacing.xs },
  square: { width: '100%', aspectRatio: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
});
