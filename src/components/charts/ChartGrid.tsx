import type { ReactNode } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';

import type { Limit } from '../../domain/limits';
import { fontFamilies } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import type { Plot } from './plotGeometry';

interface ChartGridProps {
  plot: Plot;
  ticks: { value: number; label: string }[];
  limits: Limit[];
  criticalLimitLabel?: string;
}

/** The value axis and the dashed limit lines. */
export function ChartGrid({ plot, ticks, limits, criticalLimitLabel }: ChartGridProps): ReactNode {
  const palette = usePalette();
  const { left, right, getY } = plot;
  return (
    <G fontFamily={fontFamilies.regular} fontSize={12}>
      {ticks.map(({ value, label }) => (
        <G key={value}>
          <Line x1={left} x2={right} y1={getY(value)} y2={getY(value)} stroke={palette.outline} />
          <SvgText
            x={left - 6}
            y={getY(value) + 4}
            textAnchor="end"
            fill={palette.onSurfaceVariant}
          >
            {label}
          </SvgText>
        </G>
      ))}
      {limits.map(({ threshold, status }) => (
        <G key={threshold}>
          <Line
            x1={left}
            x2={right}
            y1={getY(threshold)}
            y2={getY(threshold)}
            stroke={palette[status]}
            strokeDasharray="4 4"
          />
          {status === 'critical' && criticalLimitLabel !== undefined && (
            <SvgText x={left + 4} y={getY(threshold) - 5} fill={palette.critical}>
              {criticalLimitLabel}
            </SvgText>
          )}
        </G>
      ))}
    </G>
  );
}
