import type { SensorKind } from '../../src/domain/sensorRules';
import type { HubFrame } from '../simulator/simulatedHubs';

/** Returns a frame of the numeric sensor whose id is `kind`. */
export function createValueFrame(kind: SensorKind, value: number, value2?: number): HubFrame {
  return { s: kind, k: kind, v: value, v2: value2 };
}

export function createDrawbarFrame(loadKg: number): HubFrame {
  return { s: 'drawbar', k: 'drawbar', v: loadKg };
}

export function createGasLeakFrame(state: 'leak' | 'ok'): HubFrame {
  return { s: 'gasLeak', k: 'gasLeak', st: state };
}

export function createOpeningFrame(state: 'open' | 'closed', sensorId = 'door-entry'): HubFrame {
  return { s: sensorId, k: 'opening', st: state };
}

export function createTyreFrame(position: string, pressureBar: number): HubFrame {
  return { s: `tyre-${position}`, k: 'tyre', v: pressureBar };
}

export function createHvacFrame(
  position: string,
  state: 'on' | 'off',
  targetCelsius?: number,
): HubFrame {
  return { s: `hvac-${position}`, k: 'hvac', st: state, v: targetCelsius };
}
