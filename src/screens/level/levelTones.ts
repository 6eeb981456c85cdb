import type { LevelStatus } from '../../domain/level';
import type { Tone } from '../../theme/tones';

export const LEVEL_TONES: Record<LevelStatus, Tone> = {
  level: 'normal',
  tilted: 'warning',
  unknown: 'neutral',
};
