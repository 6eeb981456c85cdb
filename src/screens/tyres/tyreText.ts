import { tyreRule } from '../../domain/rules/tyreRule';
import type { LiveSensor } from '../../domain/sensor';
import { findOldestStaleTime } from '../../domain/sensorGroup';
import { getTyreZone } from '../../domain/tyres';
import type { Formatter } from '../../i18n/formatter';
import { describeStatusOrAge } from '../sensor/sensorText';

type Tyre = LiveSensor<'tyre'>;

export function describeZone(tyre: Tyre, { t }: Formatter): string {
  return t(`tyres.zones.${getTyreZone(tyre)}`);
}

/** "Rear left 3.9 bar low", for screen readers. */
export function describeTyre(tyre: Tyre, formatter: Formatter): string {
  const status = describeStatusOrAge(tyre, describeZone(tyre, formatter), formatter);
  return [formatter.formatPosition(tyre), formatter.formatSpokenReading(tyre), status].join(' ');
}

/** "1 tyre low". It is "Pressure OK" only while every tyre is reporting. */
export function summarizeTyres(tyres: Tyre[], formatter: Formatter): string {
  const { t } = formatter;
  const liveZones = tyres.filter(({ isStale }) => !isStale).map(getTyreZone);
  const highCount = liveZones.filter((zone) => zone === 'high').length;
  const lowCount = liveZones.filter((zone) => zone === 'low' || zone === 'veryLow').length;
  if (lowCount > 0 && highCount > 0) return t('tyres.summary.mixed', { lowCount, highCount });
  if (lowCount > 0) return t('tyres.summary.low', { count: lowCount });
  if (highCount > 0) return t('tyres.summary.high', { count: highCount });

  const lastSeenAt = findOldestStaleTime(tyres);
  if (lastSeenAt === null) return t('tyres.summary.ok');
  if (liveZones.length === 0) return formatter.formatLastSeen(lastSeenAt);
  return t('tyres.summary.stale', { count: tyres.length - liveZones.length });
}

/** "Target 4.5 bar" */
export function describeTarget(targetBar: number, formatter: Formatter): string {
  return formatter.t('tyres.target', { target: formatter.formatLimit(targetBar, 'pressure') });
}

/** Returns undefined once the owner has saved every tyre's target. */
export function describeDefaultTargets(tyres: Tyre[], formatter: Formatter): string | undefined {
  const { t } = formatter;
  const count = tyres.filter(({ hasSavedThresholds }) => !hasSavedThresholds).length;
  if (count === 0) return undefined;
  if (count < tyres.length) return t('tyres.defaultCount', { count });
  return t('common.pair', {
    first: describeTarget(tyreRule.defaultThresholds.targetBar, formatter),
    second: t('sensors.defaultLimit'),
  });
}

/** "0.6 bar under its 4.5 bar target" */
export function describeMargin(tyre: Tyre, formatter: Formatter): string {
  const { t } = formatter;
  const { targetBar } = tyre.thresholds;
  const target = formatter.formatLimit(targetBar, 'pressure');
  const margin = formatter.appendUnit(formatter.formatMarginNumber(tyre, targetBar), 'pressure');
  if (margin === formatter.formatLimit(0, 'pressure')) return t('tyres.margins.none', { target });

  const isUnder = (tyre.value ?? 0) < targetBar;
  return t(isUnder ? 'tyres.margins.under' : 'tyres.margins.over', { margin, target });
}
