import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { isLonePoint, type Point } from './plotGeometry';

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
      {isLonePoint(first, last) && <Circle cx={last.x} cy={last.y} r={2.5} fill={color} />}
    </>
  );
}
