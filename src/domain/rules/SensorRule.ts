import type { AlertType } from '../alertEvent';
import type { Limit } from '../limits';
import type { NumberField, Range } from '../numberField';
import type { SensorState } from '../reading';

/** A numeric field of a frame. A value outside its range is a sensor error code. */
export interface FrameField extends NumberField {
  /** Absorbs calibration error, such as a full tank that reports 103 %. */
  clampRange?: Range;
}

export type ThresholdConflict =
  'criticalNotBelowWarning' | 'criticalNotAboveWarning' | 'temperaturesTooClose';

/** Everything that the app knows about one sensor kind, apart from its strings and graphics. */
export interface SensorRule<Thresholds> {
  frame: { value?: FrameField; value2?: FrameField; states?: SensorState[] };
  alertTypes: AlertType[];
  defaultThresholds: Thresholds;
  thresholdFields: Record<keyof Thresholds, NumberField>;
  findConflict?(thresholds: Thresholds): ThresholdConflict | null;
  deriveLimits(thresholds: Thresholds): Limit[];
}

export const PERCENT_FRAME_FIELD: FrameField = {
  quantity: 'percent',
  min: -5,
  max: 105,
  clampRange: { min: 0, max: 100 },
};

export const PERCENT_HYSTERESIS = 5;
