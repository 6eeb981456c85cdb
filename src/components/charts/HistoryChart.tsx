import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { HistoryBucket, HistoryPeriod, TimeSpan } from '../../domain/history';
import type { ValueField } from '../../domain/reading';
import type { LiveSensor } from '../../domain/sensor';
import { getQuantity } from '../../domain/sensorRules';
import { convertFromBaseUnit, convertToBaseUnit, type Quantity } from '../../domain/units';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';
import { StatRow } from '../StatRow';
import { calculateValueAxis } from './axes';
import { ChartCursor } from './ChartCursor';
import { ChartGrid } from './ChartGrid';
import { ChartLine } from './ChartLine';
import { calculateLines, createPlot, PLOT_HEIGHT, PLOT_INSETS } from './plotGeometry';
import { TimeAxis } from './TimeAxis';

/** Values that the axis always covers, so that a small change does not look like a large one. */
const AXIS_ANCHORS: Partial<Record<Quantity, number[]>> = { percent: [0, 100], mass: [0] };

interface HistoryChartProps {
  sensor: LiveSensor;
  field: ValueField;
  /** At least one. */
  buckets: HistoryBucket[];
  span: TimeSpan;
  period: HistoryPeriod;
  criticalLimitLabel?: string;
}

export function HistoryChart({
  sensor,
  field,
  buckets,
  span,
  period,
  criticalLimitLabel,
}: HistoryChartProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const palette = usePalette();
  const [width, handleLayout] = useLayoutWidth();

  const quantity = getQuantity(sensor.kind, field);
  const unit = formatter.getUnit(quantity);
  const limits = sensor.limits.filter(
    (limit) => limit.field === field && limit.status !== 'advisory',
  );
  const lowest = Math.min(...buckets.map(({ min }) => min));
  const highest = Math.max(...buckets.map(({ max }) => max));
  const coveredValues = [
    lowest,
    highest,
    ...limits.map(({ threshold }) => threshold),
    ...(AXIS_ANCHORS[quantity] ?? []),
  ];
  // Ticks are round in the owner's unit, and the plot works in the base unit.
  const axis = calculateValueAxis(coveredValues.map((value) => convertFromBaseUnit(value, unit)));
  const ticks = axis.ticks.map((tick) => ({
    value: convertToBaseUnit(tick, unit),
    label: formatter.formatNumber(tick),
  }));
  const plot = createPlot(width, span, {
    min: convertToBaseUnit(axis.min, unit),
    max: convertToBaseUnit(axis.max, unit),
  });
  const lines = calculateLines(buckets, plot);
  const latestPoint = lines.at(-1)?.at(-1);

  const formatNumber = (value: number): string =>
    formatter.formatReadingNumber({ ...sensor, [field]: value }, field);
  const formatValue = (value: number): string =>
    formatter.appendUnit(formatNumber(value), quantity);
  const formatBucket = ({ min, max }: HistoryBucket): string =>
    formatNumber(min) === formatNumber(max)
      ? formatValue(max)
      : t('history.range', { min: formatNumber(min), max: formatValue(max) });

  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={t(`history.chartLabel.${period}`)}>
        <View onLayout={handleLayout} style={styles.plot}>
          {width > 0 && (
            <Svg width={width} height={PLOT_HEIGHT}>
              <ChartGrid
                plot={plot}
                ticks={ticks}
                limits={limits}
                criticalLimitLabel={criticalLimitLabel}
              />
              {lines.map((points, index) => (
                <ChartLine
                  key={index}
                  points={points}
                  baselineY={plot.bottom}
                  color={palette.secondary}
                />
              ))}
              {latestPoint && (
                <Circle
                  cx={latestPoint.x}
                  cy={latestPoint.y}
                  r={5}
                  fill={palette[TONE_COLORS[getSensorTone(sensor)].graphic]}
                  stroke={palette.surface}
                  strokeWidth={2}
                />
              )}
            </Svg>
          )}
          <ChartCursor plot={plot} buckets={buckets} formatBucket={formatBucket} />
        </View>
        <View style={styles.timeAxis}>
          <TimeAxis span={span} period={period} />
        </View>
      </View>
      <StatRow
        stats={[
          { label: t('history.lowest'), value: formatValue(lowest) },
          { label: t('history.highest'), value: formatValue(highest) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap },
  plot: { height: PLOT_HEIGHT },
  timeAxis: { marginLeft: PLOT_INSETS.left, marginRight: PLOT_INSETS.right },
});
