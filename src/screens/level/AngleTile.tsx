import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TiltedView } from '../../components/illustrations/TiltedView';
import { VehicleRearView } from '../../components/illustrations/VehicleRearView';
import { VehicleSideView } from '../../components/illustrations/VehicleSideView';
import { getAxisStatus, type TiltAngles } from '../../domain/level';
import { clampToRange } from '../../domain/numberField';
import type { VehicleType } from '../../domain/vehicle';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { TONE_COLORS } from '../../theme/tones';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { LEVEL_TONES } from './levelTones';

/** At a font scale of 1. Two tiles that do not fit side by side are stacked. */
const MIN_TILE_WIDTH = 130;
const MAX_SIDE_VIEW_WIDTH = 104;
const MAX_REAR_VIEW_SIZE = 44;
/** Keeps the rear view in proportion to the side view in a narrow tile. */
const REAR_VIEW_WIDTH_SHARE = 0.6;

/** A true tilt of one or two degrees is invisible in a small illustration. */
const TILT_EXAGGERATION = 3;
const DRAWN_DEGREES_RANGE = { min: -15, max: 15 };

interface AngleTileProps {
  axis: keyof TiltAngles;
  degrees: number | null;
  isLive: boolean;
  vehicleType: VehicleType;
}

/** One axis as a number, in words, and as a tilting picture of the vehicle. */
export const AngleTile = memo(function AngleTile({
  axis,
  degrees,
  isLive,
  vehicleType,
}: AngleTileProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const [illustrationWidth, handleLayout] = useLayoutWidth();
  const status = isLive ? getAxisStatus(degrees) : 'unknown';
  const colors = TONE_COLORS[LEVEL_TONES[status]];
  const drawnDegrees = clampToRange(TILT_EXAGGERATION * (degrees ?? 0), DRAWN_DEGREES_RANGE);
  const name = t(`level.axes.${axis}.name`);
  const number = degrees === null ? null : formatter.formatLimitNumber(Math.abs(degrees), 'angle');
  const spokenAngle = number && t('units.degree.spoken', { number });

  function describeAxis(): string {
    if (degrees === null) return t('level.axes.unknown');
    if (!isLive) return t('level.axes.notLive');
    if (status === 'level') return t('level.axes.level');
    return t(`level.axes.${axis}.${degrees > 0 ? 'positive' : 'negative'}`);
  }

  return (
    <Card
      accessible
      aria-label={[name, spokenAngle, describeAxis()].filter(Boolean).join(', ')}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <AppText variant="label" color="onSurfaceVariant">
        {name}
      </AppText>
      <View style={styles.valueRow}>
        <AppText
          variant="tileValue"
          color={colors.value}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.value}
        >
          {number ? formatter.appendUnit(number, 'angle') : t('common.noValue')}
        </AppText>
        <View onLayout={handleLayout} style={styles.illustration}>
          {axis === 'pitch' ? (
            <TiltedView clockwiseDegrees={-drawnDegrees}>
              <VehicleSideView
                type={vehicleType}
                width={Math.min(illustrationWidth, MAX_SIDE_VIEW_WIDTH)}
                stripeColor={colors.graphic}
              />
            </TiltedView>
          ) : (
            <TiltedView clockwiseDegrees={drawnDegrees}>
              <VehicleRearView
                size={Math.min(illustrationWidth * REAR_VIEW_WIDTH_SHARE, MAX_REAR_VIEW_SIZE)}
                lightColor={colors.graphic}
              />
            </TiltedView>
          )}
        </View>
      </View>
      <AppText variant="label" color={colors.caption}>
        {describeAxis()}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, paddingVertical: 10, paddingHorizontal: spacing.gap },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  value: { minWidth: 56 },
  illustration: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 48,
    marginTop: -spacing.gap,
    marginBottom: -spacing.xs,
  },
});
