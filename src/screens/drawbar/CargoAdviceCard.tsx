import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { VehicleSideView } from '../../components/illustrations/VehicleSideView';
import { spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

const ILLUSTRATION_WIDTH = 124;

const CARGO_MOVES = {
  towardsAxle: { cargoX: 32, arrowPath: 'M51 33h22m-6-6l6 6-6 6', color: 'critical' },
  forward: { cargoX: 103, arrowPath: 'M98 33H76m6-6l-6 6 6 6', color: 'advisory' },
} as const;

interface CargoAdviceCardProps {
  title: string;
  message: string;
  direction: keyof typeof CARGO_MOVES;
  isDangerous?: boolean;
}

/** Says and shows which way to move cargo. */
export function CargoAdviceCard({
  title,
  message,
  direction,
  isDangerous,
}: CargoAdviceCardProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { cargoX, arrowPath, color } = CARGO_MOVES[direction];
  return (
    <Card accessible tone={isDangerous ? 'critical' : 'normal'} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="detail" color="onSurfaceVariant">
            {message}
          </AppText>
        </View>
        <View aria-hidden>
          <VehicleSideView type="caravan" width={ILLUSTRATION_WIDTH} stripeColor="outline" />
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Rect x={cargoX} y={26} width={14} height={14} rx={3} fill={palette[color]} />
            <Path
              d={arrowPath}
              fill="none"
              stroke={palette.onSurface}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('drawbar.advice.estimate')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexGrow: 1, flexBasis: 150, gap: 2 },
});
