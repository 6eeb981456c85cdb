import { memo, type ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { ColorName } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';

interface VehicleRearViewProps {
  size: number;
  lightColor?: ColorName;
}

/** Either type of vehicle from behind, with its left side to the left. */
export const VehicleRearView = memo(function VehicleRearView({
  size,
  lightColor = 'secondary',
}: VehicleRearViewProps): ReactNode {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <G stroke={palette.onSurfaceVariant} strokeWidth={2} strokeLinecap="round" fill="none">
        <Rect x={12} y={72} width={14} height={21} rx={4} fill={palette.surface} />
        <Rect x={70} y={72} width={14} height={21} rx={4} fill={palette.surface} />
        <Rect x={6} y={8} width={84} height={70} rx={12} fill={palette.surfaceVariant} />
        <Path d="M14 54v12M82 54v12" stroke={palette[lightColor]} strokeWidth={3} />
        <G strokeWidth={1.5}>
          <Rect x={24} y={21} width={48} height={22} rx={5} fill={palette.background} />
          <Rect x={36} y={62} width={24} height={8} rx={2} />
        </G>
      </G>
    </Svg>
  );
});
