import { useState } from 'react';

import type { ThresholdConflict } from '../../domain/rules/SensorRule';
import {
  createSensor,
  evaluateStatus,
  type LiveSensor,
  type SensorSettings,
} from '../../domain/sensor';
import {
  findThresholdConflict,
  SENSOR_RULES,
  type SensorKind,
  type ThresholdsByKind,
} from '../../domain/sensorRules';
import { useNumberForm, type NumberForm } from '../../hooks/useNumberForm';

export interface LimitsEditor<Kind extends SensorKind> {
  form: NumberForm<ThresholdsByKind[Kind]>;
  settings: SensorSettings<Kind>;
  setEnabled: (isEnabled: boolean) => void;
  hasChanges: boolean;
  conflict: ThresholdConflict | null;
  /** The live sensor, judged by the unsaved settings. */
  previewSensor: LiveSensor<Kind>;
}

/** Returns `sensor` as it would be with `settings` saved. */
export function createPreviewSensor<Kind extends SensorKind>(
  sensor: LiveSensor<Kind>,
  settings: SensorSettings<Kind>,
): LiveSensor<Kind> {
  const draftSensor = createSensor(sensor, sensor.kind, settings);
  return {
    ...sensor,
    ...draftSensor,
    status: evaluateStatus(draftSensor, sensor, false),
    isHvacIneffective: false,
  };
}

export function useLimitsEditor<Kind extends SensorKind>(
  sensor: LiveSensor<Kind>,
): LimitsEditor<Kind> {
  const form = useNumberForm<ThresholdsByKind[Kind]>(
    SENSOR_RULES[sensor.kind].thresholdFields,
    sensor.thresholds,
  );
  const [isEnabled, setEnabled] = useState(sensor.enabled);
  const settings = { thresholds: form.values, enabled: isEnabled };

  return {
    form,
    settings,
    setEnabled,
    hasChanges: form.hasChanges || isEnabled !== sensor.enabled,
    conflict: findThresholdConflict(sensor.kind, form.values),
    previewSensor: createPreviewSensor(sensor, settings),
  };
}
