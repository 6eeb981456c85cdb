import { useCallback } from 'react';

import {
  MAX_READING_INTERVAL_MS,
  type HistoryPeriod,
  type StateInterval,
  type TimeSpan,
} from '../domain/history';
import type { LiveSensor } from '../domain/sensor';
import { appendLatestState, clipIntervals } from '../domain/stateHistory';
import { useHistoryQuery, type HistoryResult } from './useHistoryQuery';
import { useServices } from './useServices';

/**
 * Loads the state intervals of each sensor id. `liveSensors` must be memoized; a new array, as
 * after a change of state, loads them again at once.
 */
export function useStateHistory(
  liveSensors: LiveSensor[],
  period: HistoryPeriod,
): HistoryResult<Map<string, StateInterval[]>> {
  const { history, sensors } = useServices();
  const loadIntervals = useCallback(
    async (span: TimeSpan) => {
      // The last reading before the span gives the state at its start.
      const querySpan = { ...span, startAt: span.startAt - MAX_READING_INTERVAL_MS };
      const entries = liveSensors.map(async (sensor) => {
        const storedIntervals = await history.listStateIntervals(sensor, querySpan);
        return [sensor.id, clipIntervals(storedIntervals, span.startAt)] as const;
      });
      return new Map(await Promise.all(entries));
    },
    [history, liveSensors],
  );
  const result = useHistoryQuery(period, loadIntervals);
  if (result.status !== 'ready') return result;

  // The live states are added while rendering, so that a slow query never hides a leak.
  const readings = liveSensors.map((sensor) => sensors.getLatestReading(sensor));
  const timestamps = readings
    .map((reading) => reading?.recordedAt ?? 0)
    .filter((timestamp) => timestamp <= result.span.endAt + MAX_READING_INTERVAL_MS);
  const span = { ...result.span, endAt: Math.max(result.span.endAt, ...timestamps) };
  const entries = liveSensors.map(
    ({ id }, index) =>
      [id, appendLatestState(result.data.get(id) ?? [], span, readings[index])] as const,
  );
  return { ...result, span, data: new Map(entries) };
}
