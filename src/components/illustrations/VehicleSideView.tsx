import { memo, type ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { VehicleType } from '../../domain/vehicle';
import type { ColorName } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';

const VIEW_WIDTH = 220;
const VIEW_HEIGHT = 96;

const SHAPES = {
  caravan: {
    body: 'M58 86c-6 0-9-4-9-10 0-26 9-56 34-58h118c9 0 15 6 15 15v43c0 6-4 10-10 10z',
    stripe: 'M52 64h110M194 64h20',
    frontWindow: 'M62 52c2-10 7-20 16-22h6v22z',
    roofVent: 'M112 18l3-5h26l3 5',
    sideWindowX: 94,
    doorX: 166,
    wheelXs: [132],
  },
  motorhome: {
    body: 'M14 86c-5 0-8-3-8-8v-8c0-5 3-8 8-10l16-6 18-22c-8-2-6-14 14-16h142c8 0 12 5 12 12v50c0 5-3 8-8 8z',
    stripe: 'M10 66h86M128 66h86',
    frontWindow: 'M40 55l15-18h19v18z',
    roofVent: 'M140 16l3-5h26l3 5',
    sideWindowX: 139,
    doorX: 100,
    wheelXs: [44, 168],
  },
};

/** Everything but the stripe, so that a change of status renders only the stripe. */
const VehicleBody = memo(function VehicleBody({ type }: { type: VehicleType }): ReactNode {
  const palette = usePalette();
  const shape = SHAPES[type];
  return (
    <G
      stroke={palette.onSurfaceVariant}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    >
      {type === 'caravan' && (
        <>
          <Path d="M52 84H14l-4-3H4M30 72v20M26 72h8" />
          <Circle cx={30} cy={96} r={5} />
        </>
      )}
      <Path d={shape.body} fill={palette.surfaceVariant} />
      <G strokeWidth={1.5}>
        <Path d={shape.frontWindow} fill={palette.background} />
        <Rect
          x={shape.sideWindowX}
          y={30}
          width={58}
          height={22}
          rx={5}
          fill={palette.background}
        />
        <Rect x={shape.doorX} y={29} width={24} height={57} rx={5} />
        <Rect x={shape.doorX + 6} y={35} width={12} height={17} rx={3} fill={palette.background} />
        <Path d={shape.roofVent} />
      </G>
      {shape.wheelXs.map((x) => (
        <G key={x}>
          <Path d={`M${x - 17} 88a17 17 0 0 1 34 0z`} fill={palette.background} stroke="none" />
          <Circle cx={x} cy={88} r={13} fill={palette.surface} />
          <Circle cx={x} cy={88} r={4.5} fill={palette.onSurfaceVariant} stroke="none" />
        </G>
      ))}
    </G>
  );
});

interface VehicleSideViewProps {
  type: VehicleType;
  width: number;
  stripeColor?: ColorName;
}

/** The vehicle from its left side, with its front to the left. */
export const VehicleSideView = memo(function VehicleSideView({
  type,
  width,
  stripeColor = 'secondary',
}: VehicleSideViewProps): ReactNode {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 8 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <VehicleBody type={type} />
      <Path
        d={SHAPES[type].stripe}
        stroke={palette[stripeColor]}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
});
