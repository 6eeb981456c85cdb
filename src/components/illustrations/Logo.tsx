import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { darkPalette } from '../../theme/palettes';

/** The app icon, which has the same colours in both themes. */
export function Logo({ size }: { size: number }): ReactNode {
  const { surface, onSurface, primary } = darkPalette;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={surface} />
      <G fill="none" strokeWidth={5} strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M47 68H12M65 68h9c4 0 6-2 6-6V48c0-6-4-10-10-10H46c-13 0-20 14-20 30"
          stroke={onSurface}
        />
        <Circle cx={56} cy={69} r={7} stroke={onSurface} />
        <Path d="M47 28a13 13 0 0 1 18 0M40 20a23 23 0 0 1 32 0" stroke={primary} />
      </G>
      <Rect x={44} y={46} width={24} height={9} rx={3} fill={primary} />
    </Svg>
  );
}
