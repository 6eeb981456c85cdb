import type { LiveSensor } from '../domain/sensor';
import { getWorstStatus, isMoreSevere, type SensorStatus } from '../domain/status';
import type { ColorName } from './palettes';

/** How something is coloured: by its status, or grey when it is stale or has no status. */
export type Tone = SensorStatus | 'neutral';

interface ToneColors {
  /** Status words and their icons. */
  status: ColorName;
  /** Gauges, charts and illustrations. */
  graphic: ColorName;
  /** The large number. */
  value: ColorName;
  /** Supporting text, which is coloured only when it needs attention. */
  caption: ColorName;
  surface: ColorName;
  border: ColorName;
}

const CALM_COLORS = { caption: 'onSurfaceVariant', surface: 'surface', border: 'outline' } as const;

export const TONE_COLORS: Record<Tone, ToneColors> = {
  normal: { ...CALM_COLORS, status: 'normal', graphic: 'secondary', value: 'onSurface' },
  advisory: { ...CALM_COLORS, status: 'advisory', graphic: 'advisory', value: 'onSurface' },
  neutral: {
    ...CALM_COLORS,
    status: 'onSurfaceVariant',
    graphic: 'onSurfaceVariant',
    value: 'onSurfaceVariant',
  },
  warning: {
    status: 'warning',
    graphic: 'warning',
    value: 'warning',
    caption: 'warning',
    surface: 'warningSurface',
    border: 'warning',
  },
  critical: {
    status: 'critical',
    graphic: 'critical',
    value: 'critical',
    caption: 'critical',
    surface: 'criticalSurface',
    border: 'critical',
  },
};

/** A stale sensor is grey, except that a reported gas leak stays red. */
export function getSensorTone({ status, state, isStale }: LiveSensor): Tone {
  return isStale && state !== 'leak' ? 'neutral' : status;
}

/** The worst live status of `sensors`. The group is not `normal` while any of them is stale. */
export function getGroupTone(sensors: LiveSensor[]): Tone {
  const tones = sensors.map(getSensorTone);
  const worstStatus = getWorstStatus(tones.filter((tone) => tone !== 'neutral'));
  return tones.includes('neutral') && !isMoreSevere(worstStatus, 'advisory')
    ? 'neutral'
    : worstStatus;
}
