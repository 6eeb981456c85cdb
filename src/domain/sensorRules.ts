import type { Limit } from './limits';
import { isInRange, type NumberField } from './numberField';
import type { ValueField } from './reading';
import { batteryRule, type BatteryThresholds } from './rules/batteryRule';
import {
  hvacRule,
  interiorTempRule,
  type HvacThresholds,
  type InteriorThresholds,
} from './rules/climateRules';
import { drawbarRule, type DrawbarThresholds } from './rules/drawbarRule';
import {
  freshTankRule,
  gasLevelRule,
  wasteTankRule,
  type GasLevelThresholds,
  type TankThresholds,
} from './rules/fillLevelRules';
import type { FrameField, SensorRule, ThresholdConflict } from './rules/SensorRule';
import { tyreRule, type TyreThresholds } from './rules/tyreRule';
import type { Quantity } from './units';

type NoThresholds = Record<string, never>;

export interface ThresholdsByKind {
  drawbar: DrawbarThresholds;
  freshTank: TankThresholds;
  wasteTank: TankThresholds;
  gasLevel: GasLevelThresholds;
  battery: BatteryThresholds;
  tyre: TyreThresholds;
  interiorTemp: InteriorThresholds;
  hvac: HvacThresholds;
  gasLeak: NoThresholds;
  opening: NoThresholds;
  level: NoThresholds;
}

export type SensorKind = keyof ThresholdsByKind;

const WITHOUT_THRESHOLDS = { defaultThresholds: {}, thresholdFields: {}, deriveLimits: () => [] };
const ANGLE_FIELD: FrameField = { quantity: 'angle', min: -90, max: 90 };

export const SENSOR_RULES: { [Kind in SensorKind]: SensorRule<ThresholdsByKind[Kind]> } = {
  drawbar: drawbarRule,
  freshTank: freshTankRule,
  wasteTank: wasteTankRule,
  gasLevel: gasLevelRule,
  battery: batteryRule,
  tyre: tyreRule,
  interiorTemp: interiorTempRule,
  hvac: hvacRule,
  gasLeak: { ...WITHOUT_THRESHOLDS, frame: { states: ['leak', 'ok'] }, alertTypes: ['gasLeak'] },
  opening: {
    ...WITHOUT_THRESHOLDS,
    frame: { states: ['open', 'closed'] },
    alertTypes: ['openingWhileGuarded'],
  },
  level: {
    ...WITHOUT_THRESHOLDS,
    frame: { value: ANGLE_FIELD, value2: { ...ANGLE_FIELD, isOptional: true } },
    alertTypes: [],
  },
};

export function isSensorKind(value: unknown): value is SensorKind {
  return typeof value === 'string' && Object.hasOwn(SENSOR_RULES, value);
}

export function getQuantity(kind: SensorKind, field: ValueField): Quantity {
  const frameField = SENSOR_RULES[kind].frame[field];
  if (!frameField) throw new RangeError(`Sensor kind ${kind} has no numeric field ${field}`);
  return frameField.quantity;
}

export function deriveLimits<Kind extends SensorKind>(
  kind: Kind,
  thresholds: ThresholdsByKind[Kind],
): Limit[] {
  return SENSOR_RULES[kind].deriveLimits(thresholds);
}

export function findThresholdConflict<Kind extends SensorKind>(
  kind: Kind,
  thresholds: ThresholdsByKind[Kind],
): ThresholdConflict | null {
  return SENSOR_RULES[kind].findConflict?.(thresholds) ?? null;
}

export function assertValidThresholds<Kind extends SensorKind>(
  kind: Kind,
  thresholds: ThresholdsByKind[Kind],
): void {
  const fields: Record<string, NumberField> = SENSOR_RULES[kind].thresholdFields;
  for (const [name, value] of Object.entries<number | null>(thresholds)) {
    const field = fields[name];
    if (!field) throw new RangeError(`Sensor kind ${kind} has no threshold ${name}`);
    if (value === null ? !field.isOptional : !isInRange(value, field)) {
      throw new RangeError(
        `${name} must be between ${field.min} and ${field.max}, received ${value}`,
      );
    }
  }
  const conflict = findThresholdConflict(kind, thresholds);
  if (conflict)
    throw new RangeError(`Thresholds ${JSON.stringify(thresholds)} conflict: ${conflict}`);
}
