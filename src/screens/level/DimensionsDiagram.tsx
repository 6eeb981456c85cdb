import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { Card } from '../../components/Card';
import { VehicleRearView } from '../../components/illustrations/VehicleRearView';
import { VehicleSideView } from '../../components/illustrations/VehicleSideView';
import type { VehicleDimensions, VehicleType } from '../../domain/vehicle';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { fontFamilies } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';

const SIDE_VIEW_WIDTH = 176;
const REAR_VIEW_SIZE = 77;

/** The ends of a dimension, in dp from the left edge of an illustration that is `width` wide. */
interface Span {
  width: number;
  startX: number;
  endX: number;
}

const TRACK_SPAN: Span = { width: REAR_VIEW_SIZE, startX: 15, endX: 62 };
const WHEELBASE_SPANS: Record<VehicleType, Span> = {
  caravan: { width: SIDE_VIEW_WIDTH, startX: 4, endX: 106 },
  motorhome: { width: SIDE_VIEW_WIDTH, startX: 35, endX: 134 },
};

function DimensionLine({ span, meters }: { span: Span; meters: number }): ReactNode {
  const formatter = useFormatter();
  const palette = usePalette();
  const { width, startX, endX } = span;
  return (
    <Svg width={width} height={32}>
      <Path
        d={`M${startX} 3v10m0-5H${endX}m0-5v10`}
        fill="none"
        stroke={palette.secondary}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <SvgText
        x={(startX + endX) / 2}
        y={29}
        textAnchor="middle"
        fontFamily={fontFamilies.semiBold}
        fontSize={13}
        fill={palette.onSurface}
      >
        {formatter.formatLimit(meters, 'length')}
      </SvgText>
    </Svg>
  );
}

interface DimensionsDiagramProps {
  vehicleType: VehicleType;
  dimensions: VehicleDimensions;
}

/** Shows where each dimension is measured. The fields below it say the same in words. */
export function DimensionsDiagram({ vehicleType, dimensions }: DimensionsDiagramProps): ReactNode {
  return (
    <Card isHero aria-hidden style={styles.card}>
      <View>
        <VehicleRearView size={REAR_VIEW_SIZE} />
        <DimensionLine span={TRACK_SPAN} meters={dimensions.trackMeters} />
      </View>
      <View>
        <VehicleSideView type={vehicleType} width={SIDE_VIEW_WIDTH} />
        <DimensionLine span={WHEELBASE_SPANS[vehicleType]} meters={dimensions.wheelbaseMeters} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', justifyContent: 'space-evenly', paddingHorizontal: spacing.xs },
});
