import type { Stat } from '../../components/StatRow';
import type { StateInterval } from '../../domain/history';
import { listEpisodeStartTimes } from '../../domain/stateHistory';
import type { Formatter } from '../../i18n/formatter';

export function listLeakStats(intervals: StateInterval[], formatter: Formatter): Stat[] {
  const { t } = formatter;
  const leakTimes = listEpisodeStartTimes(intervals, 'leak');
  const latestLeakAt = leakTimes.at(-1);
  const latestLeakText =
    latestLeakAt === undefined ? t('common.noValue') : formatter.formatTimestamp(latestLeakAt);
  return [
    { label: t('gasLeak.history.leakCount'), value: formatter.formatNumber(leakTimes.length) },
    { label: t('gasLeak.history.latestLeak'), value: latestLeakText },
  ];
}
