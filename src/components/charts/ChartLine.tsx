import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { Point } from './plotGeometry';

/** A run narrower than this would be invisible as a line, so it gets a dot. */
const MIN_LINE_WIDTH = 2;

interface ChartLineProps {
  points: Point[];
  baselineY: number;
  color: string;
}

export function ChartLine({ points, baselineY, color }: ChartLineProps): ReactNode {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return (
    <>
      <Path d={`${linePath}V${baselineY}H${first.x.toFixed(1)}z`} fill={color} fillOpacity={0.12} />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {last.x - first.x < MIN_LINE_WIDTH && <Circle cx={last.x} cy={last.y} r={2.5} fill={color} />}
    </>
  );
}
