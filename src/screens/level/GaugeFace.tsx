import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import type { LevelStatus } from '../../domain/level';
import { fontFamilies } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import { GAUGE_RADIUS, GAUGE_VIEW_BOX, TARGET_RADIUS } from './bubbleGeometry';

const TICK_COUNT = 60;
const TICK_OUTER_RADIUS = 122;

const TICKS_PATH = Array.from({ length: TICK_COUNT }, (_, index) => {
  const innerRadius = TICK_OUTER_RADIUS - (index % 5 === 0 ? 7 : 3);
  const x = Math.cos((2 * Math.PI * index) / TICK_COUNT);
  const y = Math.sin((2 * Math.PI * index) / TICK_COUNT);
  const formatPoint = (radius: number): string =>
    `${(radius * x).toFixed(2)} ${(radius * y).toFixed(2)}`;
  return `M${formatPoint(innerRadius)}L${formatPoint(TICK_OUTER_RADIUS)}`;
}).join('');

const LABELS = [
  { name: 'front', x: 0, y: -98 },
  { name: 'left', x: -104, y: 4 },
  { name: 'right', x: 104, y: 4 },
] as const;

/** The fixed part of the spirit level: ticks, crosshair, labels and target ring. */
export const GaugeFace = memo(function GaugeFace({ status }: { status: LevelStatus }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const targetColor = status === 'unknown' ? palette.onSurfaceVariant : palette.normal;
  return (
    <Svg width="100%" height="100%" viewBox={GAUGE_VIEW_BOX}>
      <G stroke={palette.outline} strokeWidth={1.5} fill="none">
        <Circle r={GAUGE_RADIUS - 1} fill={palette.surface} />
        <Circle r={87} />
        <Path d="M-93 0H93M0 -93V93" />
      </G>
      <Path d={TICKS_PATH} stroke={palette.onSurfaceVariant} strokeOpacity={0.5} />
      <Circle
        r={TARGET_RADIUS}
        stroke={targetColor}
        strokeWidth={2}
        fill={targetColor}
        fillOpacity={status === 'level' ? 0.16 : 0.06}
      />
      {LABELS.map(({ name, x, y }) => (
        <SvgText
          key={name}
          x={x}
          y={y}
          textAnchor="middle"
          fontFamily={fontFamilies.semiBold}
          fontSize={12}
          fill={palette.onSurfaceVariant}
        >
          {t(`level.gauge.${name}`)}
        </SvgText>
      ))}
    </Svg>
  );
});
