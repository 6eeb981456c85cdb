import type { LiveSensor } from '../../domain/sensor';
import { getGroupTone, type Tone } from '../../theme/tones';
import { countOpen } from './openingsText';

/** An unguarded opening that is open has a normal status, and is blue so that it stands out. */
export function getOpeningsTone(openings: LiveSensor<'opening'>[]): Tone {
  const tone = getGroupTone(openings);
  return tone === 'normal' && countOpen(openings) > 0 ? 'advisory' : tone;
}
