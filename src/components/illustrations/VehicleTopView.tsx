import { memo, type ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { VehicleType } from '../../domain/vehicle';
import type { ColorName } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';

const VIEW_WIDTH = 72;
const VIEW_HEIGHT = 112;

/** `L` and `R` are the wheels of a single axle. */
export const WHEEL_POSITIONS = ['FL', 'FR', 'L', 'R', 'RL', 'RR'] as const;
export type WheelPosition = (typeof WHEEL_POSITIONS)[number];

const WHEEL_TOPS: Record<VehicleType, Record<WheelPosition, number>> = {
  motorhome: { FL: 14, FR: 14, L: 46, R: 46, RL: 76, RR: 76 },
  caravan: { FL: 44, FR: 44, L: 56, R: 56, RL: 69, RR: 69 },
};

/** A wheel is drawn for each position that is given a colour. */
interface VehicleTopViewProps extends Partial<Record<WheelPosition, ColorName>> {
  type: VehicleType;
  height: number;
}

/** The vehicle from above, with its front at the top. */
export const VehicleTopView = memo(function VehicleTopView({
  type,
  height,
  ...wheelColors
}: VehicleTopViewProps): ReactNode {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
      height={height}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <G
        stroke={palette.onSurfaceVariant}
        strokeWidth={1.5}
        strokeLinejoin="round"
        fill={palette.background}
      >
        {type === 'caravan' ? (
          <>
            <Path d="M25 22L36 4l11 18M36 4V1" fill="none" />
            <Rect x={13} y={22} width={46} height={88} rx={11} fill={palette.surfaceVariant} />
          </>
        ) : (
          <>
            <Rect x={13} y={2} width={46} height={108} rx={11} fill={palette.surfaceVariant} />
            <Path d="M19 26l4-12h26l4 12z" />
          </>
        )}
        <Rect x={27} y={42} width={18} height={16} rx={3} />
        <Rect x={29} y={80} width={14} height={12} rx={3} />
      </G>
      {WHEEL_POSITIONS.map((position) => {
        const color = wheelColors[position];
        if (!color) return null;
        return (
          <Rect
            key={position}
            x={position.endsWith('L') ? 1 : 62}
            y={WHEEL_TOPS[type][position]}
            width={9}
            height={22}
            rx={4}
            fill={palette[color]}
          />
        );
      })}
    </Svg>
  );
});
