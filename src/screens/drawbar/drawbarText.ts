import { getDrawbarZone } from '../../domain/drawbar';
import type { Range } from '../../domain/numberField';
import { calculateMinKg } from '../../domain/rules/drawbarRule';
import type { LiveSensor } from '../../domain/sensor';
import type { Formatter } from '../../i18n/formatter';

export function describeZone(sensor: LiveSensor<'drawbar'>, { t }: Formatter): string {
  return t(`drawbar.zones.${getDrawbarZone(sensor.value ?? 0, sensor.status)}`);
}

export function isTailHeavy({ value, status }: LiveSensor<'drawbar'>): boolean {
  return value !== null && value < 0 && getDrawbarZone(value, status) === 'tooLight';
}

/** "8 kg over", or "8 kilograms over" in the `spoken` form. */
export function describeMargin(
  sensor: LiveSensor<'drawbar'>,
  formatter: Formatter,
  unitForm: 'amount' | 'spoken',
): string {
  const { t } = formatter;
  if (isTailHeavy(sensor)) return t('drawbar.tailHeavy');

  const zone = getDrawbarZone(sensor.value ?? 0, sensor.status);
  const limitKg = zone === 'tooLight' ? calculateMinKg(sensor.thresholds) : sensor.thresholds.maxKg;
  const margin = t(`units.kg.${unitForm}`, {
    number: formatter.formatMarginNumber(sensor, limitKg),
  });
  return t(`drawbar.margins.${zone}`, { margin });
}

/** "60–84 kg" */
export function formatLoadRange({ min, max }: Range, formatter: Formatter): string {
  const maxText = formatter.formatLimit(max, 'mass');
  if (min === max) return maxText;
  return formatter.t('common.range', {
    min: formatter.formatLimitNumber(min, 'mass'),
    max: maxText,
  });
}
