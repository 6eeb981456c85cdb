import { createStore, type StoreApi } from 'zustand/vanilla';

import { roundDecimal } from '../../src/domain/decimal';
import type { SensorKind } from '../../src/domain/sensorRules';
import { SECOND_MS } from '../../src/domain/time';
import { createSimulatedHub, type SimulatedHub } from './simulatedHub';
import { SIMULATED_HUBS, type HubFrame } from './simulatedHubs';
import { createSimulatedTransport, type SimulatedTransport } from './simulatedTransport';

const REPEAT_INTERVAL_MS = 30 * SECOND_MS;
const DRIFT_INTERVAL_MS = 2 * SECOND_MS;
const DRIFT_PERIOD_MS = 90 * SECOND_MS;
const DRIFT_AMPLITUDES: Partial<Record<SensorKind, number>> = {
  drawbar: 1.2,
  interiorTemp: 0.3,
  battery: 0.6,
  tyre: 0.03,
  level: 0.1,
};

/** The three dev hubs and the phone's radio, for the simulator panel and for browser tests. */
export interface HubSimulator {
  hubs: SimulatedHub[];
  transport: SimulatedTransport;
  store: StoreApi<{ isDriftEnabled: boolean }>;
  getHub(hubId: string): SimulatedHub;
  /** Sets a sensor's value, which then no longer drifts. */
  sendFrame(hubId: string, frame: HubFrame): void;
  sendText(hubId: string, text: string): void;
  stopSensor(hubId: string, sensorId: string): void;
  /** Returns one sensor to its healthy, drifting value. */
  resetSensor(hubId: string, sensorId: string): void;
  stopHub(hubId: string): void;
  startHub(hubId: string): void;
  /** Starts the hub and returns its sensors to their healthy, drifting values. */
  resetHub(hubId: string): void;
  setDriftEnabled(isEnabled: boolean): void;
}

export function createHubSimulator(): HubSimulator {
  const hubs = SIMULATED_HUBS.map((definition) => createSimulatedHub(definition, 'repeating'));
  const store = createStore(() => ({ isDriftEnabled: true }));
  const fixedSensorIds = new Map(hubs.map(({ definition }) => [definition.id, new Set<string>()]));
  const startedAt = Date.now();

  function getHub(hubId: string): SimulatedHub {
    const hub = hubs.find(({ definition }) => definition.id === hubId);
    if (!hub) throw new RangeError(`Unknown hubId ${hubId}`);
    return hub;
  }

  function driftValues(hub: SimulatedHub): void {
    if (!store.getState().isDriftEnabled) return;
    const offset = Math.sin((2 * Math.PI * (Date.now() - startedAt)) / DRIFT_PERIOD_MS);
    for (const frame of hub.definition.frames) {
      const amplitude = DRIFT_AMPLITUDES[frame.k];
      const isFixed = fixedSensorIds.get(hub.definition.id)?.has(frame.s);
      if (!amplitude || frame.v === undefined || isFixed) continue;
      hub.sendFrame({ ...frame, v: roundDecimal(frame.v + amplitude * offset, 2) });
    }
  }

  setInterval(() => hubs.forEach((hub) => hub.repeatFrames()), REPEAT_INTERVAL_MS);
  setInterval(() => hubs.forEach(driftValues), DRIFT_INTERVAL_MS);

  return {
    hubs,
    store,
    getHub,
    transport: createSimulatedTransport(hubs),
    sendText: (hubId, text) => getHub(hubId).sendText(text),
    stopHub: (hubId) => getHub(hubId).stop(),
    startHub: (hubId) => getHub(hubId).start(),
    setDriftEnabled: (isDriftEnabled) => store.setState({ isDriftEnabled }),

    sendFrame(hubId, frame) {
      fixedSensorIds.get(hubId)?.add(frame.s);
      getHub(hubId).sendFrame(frame);
    },

    stopSensor(hubId, sensorId) {
      fixedSensorIds.get(hubId)?.add(sensorId);
      getHub(hubId).stopSensor(sensorId);
    },

    resetSensor(hubId, sensorId) {
      const hub = getHub(hubId);
      const healthyFrame = hub.definition.frames.find(({ s }) => s === sensorId);
      if (!healthyFrame) throw new RangeError(`hubId ${hubId} has no sensorId ${sensorId}`);
      fixedSensorIds.get(hubId)?.delete(sensorId);
      hub.sendFrame(healthyFrame);
    },

    resetHub(hubId) {
      const hub = getHub(hubId);
      fixedSensorIds.get(hubId)?.clear();
      hub.store.setState(hub.store.getInitialState());
      hub.repeatFrames();
    },
  };
}
