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
        const latestReading = sensors.getLatestReading(sensor);
        const storedIntervals = await history.listStateIntervals(sensor, querySpan);
        const intervals = clipIntervals(storedIntervals, span.startAt);
        return [sensor.id, appendLatestState(intervals, span, latestReading)] as const;
      });
      return new Map(await Promise.all(entries));
    },
    [history, sensors, liveSensors],
  );
  return useHistoryQuery(period, loadIntervals);
}
