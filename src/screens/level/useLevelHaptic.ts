import { useEffect, useRef } from 'react';

import {
  getLevelStatus,
  getSteepestDegrees,
  type LevelStatus,
  type MeasuredAngles,
} from '../../domain/level';
import { useServices } from '../../hooks/useServices';

/** The tilt that re-arms the haptic, so that a reading that flickers at the tolerance plays one. */
const REARM_DEGREES = 0.8;

/** Plays a haptic when `angles` turn from tilted to level. They are null while nothing is measured. */
export function useLevelHaptic(angles: MeasuredAngles | null): void {
  const { deviceControls } = useServices();
  const status = angles ? getLevelStatus(angles) : 'unknown';
  const isPastRearmAngle = angles !== null && getSteepestDegrees(angles) >= REARM_DEGREES;
  const previousStatusRef = useRef<LevelStatus>('unknown');
  const isArmedRef = useRef(true);

  useEffect(() => {
    const hasTurnedLevel = previousStatusRef.current === 'tilted' && status === 'level';
    previousStatusRef.current = status;
    if (isPastRearmAngle || status === 'unknown') isArmedRef.current = true;
    if (hasTurnedLevel && isArmedRef.current) {
      isArmedRef.current = false;
      deviceControls.playSuccessHaptic();
    }
  }, [deviceControls, isPastRearmAngle, status]);
}
