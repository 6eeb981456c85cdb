import type { AlertEvent } from '../domain/alertEvent';
import { findExceededLimit } from '../domain/limits';
import { getSensorPosition } from '../domain/sensor';
import { deriveLimits, getQuantity } from '../domain/sensorRules';
import type { Formatter } from './formatter';

interface AlertText {
  title: string;
  body: string;
}

/** Describes a numeric event with the value and the limit that applied when it was raised. */
function describeLimitAlert(event: AlertEvent, name: string, formatter: Formatter): AlertText {
  const { t } = formatter;
  const { sensorKind: kind, thresholds } = event;
  const limits = deriveLimits(kind, thresholds);
  const {
    field = 'value',
    direction = 'below',
    threshold = 0,
  } = findExceededLimit(limits, event) ?? {};
  const reading = { kind, limits, value: event.value, value2: event.value2 };
  const value = formatter.formatReading(reading, field);

  if ('maxKg' in thresholds) {
    const margin = formatter.appendUnit(
      formatter.formatMarginNumber(reading, thresholds.maxKg),
      'mass',
    );
    return {
      title: t(`alertTexts.drawbar.${event.severity}.title`, { name }),
      body: t(`alertTexts.drawbar.${event.severity}.body`, { value, margin }),
    };
  }
  if ('targetBar' in thresholds) {
    const target = formatter.formatLimit(thresholds.targetBar, 'pressure');
    return {
      title: t(`alertTexts.tyre.${direction}.title`, { name }),
      body: t(`alertTexts.tyre.${direction}.body`, { value, target }),
    };
  }
  const limit = formatter.formatLimit(threshold, getQuantity(kind, field));
  if (field === 'value2') {
    return {
      title: t('alertTexts.voltage.title', { name }),
      body: t('alertTexts.voltage.body', { value, limit }),
    };
  }
  const group = kind === 'interiorTemp' ? 'temperature' : 'percent';
  return {
    title: t(`alertTexts.${group}.${direction}.title`, { name }),
    body: t(`alertTexts.${group}.${direction}.body`, { value, limit }),
  };
}

/** Returns the text of `event` for the alert list and for its notification. */
export function describeAlert(event: AlertEvent, formatter: Formatter): AlertText {
  const { t } = formatter;
  const { sensorKind: kind, type } = event;
  const name = formatter.formatSensorName({
    kind,
    position: getSensorPosition(kind, event.sensorId),
  });
  if (type === 'gasLeak' || type === 'openingWhileGuarded') {
    return { title: t(`alertTexts.${type}.title`, { name }), body: t(`alertTexts.${type}.body`) };
  }
  return describeLimitAlert(event, name, formatter);
}
