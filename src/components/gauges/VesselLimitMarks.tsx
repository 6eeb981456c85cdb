import type { ReactNode } from 'react';
import { G, Path, Text as SvgText } from 'react-native-svg';

import type { Range } from '../../domain/numberField';
import type { LiveSensor } from '../../domain/sensor';
import { getQuantity } from '../../domain/sensorRules';
import { calculateScaleFraction } from '../../domain/zones';
import { useFormatter } from '../../hooks/useStores';
import { TONE_COLORS } from '../../theme/tones';
import { fontFamilies } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import { calculateSurfaceY, type VesselShape } from './vesselGeometry';

const LABEL_FONT_SIZE = 11;

interface VesselLimitMarksProps {
  sensor: LiveSensor;
  shape: VesselShape;
  scale: Range;
}

export function VesselLimitMarks({ sensor, shape, scale }: VesselLimitMarksProps): ReactNode {
  const formatter = useFormatter();
  const palette = usePalette();
  const quantity = getQuantity(sensor.kind, 'value');
  const marks = sensor.limits
    .filter(({ field }) => field === 'value')
    .map((limit) => ({
      ...limit,
      y: calculateSurfaceY(shape, calculateScaleFraction(limit.threshold, scale)),
    }))
    .sort((first, second) => first.y - second.y);

  return marks.map(({ threshold, status, y }, index) => {
    // A label moves down where it would overlap the one above.
    const labelY = Math.max(y, (marks[index - 1]?.y ?? -Infinity) + LABEL_FONT_SIZE);
    return (
      <G key={threshold} fill={palette[TONE_COLORS[sensor.isStale ? 'neutral' : status].graphic]}>
        <Path d={`M${shape.markX} ${y}l6-4v8z`} />
        <SvgText
          x={shape.markX + 9}
          y={labelY + 4}
          fontFamily={fontFamilies.semiBold}
          fontSize={LABEL_FONT_SIZE}
        >
          {formatter.formatLimitNumber(threshold, quantity)}
        </SvgText>
      </G>
    );
  });
}
