import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import {
  calculateTiltAngles,
  roundAngle,
  type TiltAngles,
  type UpVector,
} from '../../domain/level';
import { smoothUpVector } from '../../domain/levelSmoothing';
import { useServices } from '../../hooks/useServices';

/** The `z` of a phone that is tilted by about 26°. */
const MIN_FLAT_Z = 0.9;

export type PhoneTilt =
  | { state: 'live'; rawAngles: TiltAngles }
  | { state: 'starting' | 'notFlat' | 'unavailable'; rawAngles: null };

/** Returns null until the phone has answered. */
function useHasTiltSensor(): boolean | null {
  const { tiltSensor, crashReporter } = useServices();
  const [hasSensor, setHasSensor] = useState<boolean | null>(null);
  useEffect(() => {
    tiltSensor.isAvailable().then(setHasSensor, (error: unknown) => {
      crashReporter.reportError(error, 'tiltSensor.isAvailable');
      setHasSensor(false);
    });
  }, [crashReporter, tiltSensor]);
  return hasSensor;
}

function measureTilt(upVector: UpVector): TiltAngles | 'notFlat' {
  if (upVector.z < MIN_FLAT_Z) return 'notFlat';
  const { pitch, roll } = calculateTiltAngles(upVector);
  return { pitch: roundAngle(pitch), roll: roundAngle(roll) };
}

/** Runs the phone's sensor while `isEnabled`, and renders again only when a rounded angle changes. */
export function usePhoneTilt(isEnabled: boolean): PhoneTilt {
  const { tiltSensor } = useServices();
  const hasSensor = useHasTiltSensor();
  const [tilt, setTilt] = useState<TiltAngles | 'starting' | 'notFlat'>('starting');

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || !hasSensor) return undefined;
      setTilt('starting');
      let upVector: UpVector | null = null;
      let sampledAt = Date.now();

      return tiltSensor.watchUpVector((sample) => {
        const now = Date.now();
        upVector = smoothUpVector(upVector ?? sample, sample, now - sampledAt);
        sampledAt = now;
        const nextTilt = measureTilt(upVector);
        setTilt((current) => (shallow(current, nextTilt) ? current : nextTilt));
      });
    }, [hasSensor, isEnabled, tiltSensor]),
  );

  if (hasSensor === false) return { state: 'unavailable', rawAngles: null };
  return typeof tilt === 'string'
    ? { state: tilt, rawAngles: null }
    : { state: 'live', rawAngles: tilt };
}
