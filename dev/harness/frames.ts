import type { HubFrame } from '../simulator/simulatedHubs';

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
