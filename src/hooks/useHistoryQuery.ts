import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { HISTORY_DURATIONS_MS, type HistoryPeriod, type TimeSpan } from '../domain/history';
import { SECOND_MS } from '../domain/time';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export type HistoryResult<Data> =
  | { status: 'loading' | 'failed' }
  | { status: 'ready'; data: Data; span: TimeSpan; period: HistoryPeriod };

/**
 * Runs `query`, which must be memoized, for the `period` that ends now, and repeats it while the
 * screen is focused. The previous result stays until the next one arrives.
 */
export function useHistoryQuery<Data>(
  period: HistoryPeriod,
  query: (span: TimeSpan) => Promise<Data>,
): HistoryResult<Data> {
  const { crashReporter, appLifecycle } = useServices();
  const [result, setResult] = useState<HistoryResult<Data>>({ status: 'loading' });

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      let hasReportedError = false;

      async function loadHistory(): Promise<void> {
        if (!appLifecycle.isForeground()) return;
        const endAt = Date.now();
        const span = { startAt: endAt - HISTORY_DURATIONS_MS[period], endAt };
        try {
          const data = await query(span);
          if (isCurrent) setResult({ status: 'ready', data, span, period });
        } catch (error) {
          if (!hasReportedError) crashReporter.reportError(error, 'history.load');
          hasReportedError = true;
          if (isCurrent) setResult({ status: 'failed' });
        }
      }

      void loadHistory();
      const timer = setInterval(() => void loadHistory(), REFRESH_INTERVAL_MS);
      return () => {
        isCurrent = false;
        clearInterval(timer);
      };
    }, [appLifecycle, crashReporter, period, query]),
  );

  return result;
}
