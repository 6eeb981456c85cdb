import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseFrame } from '../../src/domain/frame';
import type { PairingReply } from '../../src/domain/hubProtocol';
import type { HubLinkListener } from '../../src/platform/HubTransport';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { createPairingLock } from './pairingLock';
import type { HubDefinition, HubFrame } from './simulatedHubs';
import { serializeFrame, splitIntoChunks } from './wireFormat';

interface HubState {
  isRunning: boolean;
  pairingCode: string;
  /** The current value of each working sensor. */
  frames: HubFrame[];
}

/** A `repeating` hub resends its sensors as a real one does; a `scripted` hub sends each frame once. */
export type HubMode = 'repeating' | 'scripted';

export interface SimulatedHub {
  definition: HubDefinition;
  store: StoreApi<HubState>;
  authenticate(pairingCode: string): PairingReply;
  addListener(listener: HubLinkListener): Unsubscribe;
  getListenerCount(): number;
  sendFrame(frame: HubFrame): void;
  sendText(text: string): void;
  sendBytes(bytes: Uint8Array): void;
  repeatFrames(): void;
  /** Stops one sensor from reporting, until a frame is sent for it. */
  stopSensor(sensorId: string): void;
  stop(): void;
  start(): void;
}

export function createSimulatedHub(definition: HubDefinition, mode: HubMode): SimulatedHub {
  const store = createStore<HubState>(() => ({
    isRunning: true,
    pairingCode: definition.pairingCode,
    frames: mode === 'repeating' ? definition.frames : [],
  }));
  const listeners = new Set<HubLinkListener>();
  const answerAttempt = createPairingLock();
  const encoder = new TextEncoder();

  function deliverBytes(bytes: Uint8Array, listener: HubLinkListener): void {
    for (const chunk of splitIntoChunks(bytes)) {
      if (listeners.has(listener)) listener.onData(chunk);
    }
  }

  const sendBytes = (bytes: Uint8Array): void =>
    listeners.forEach((listener) => deliverBytes(bytes, listener));
  const sendText = (text: string): void => sendBytes(encoder.encode(text));
  const encodeAllFrames = (): Uint8Array =>
    encoder.encode(store.getState().frames.map(serializeFrame).join(''));

  function retainFrame(frame: HubFrame): void {
    const framesById = new Map(store.getState().frames.map((current) => [current.s, current]));
    store.setState({ frames: [...framesById.set(frame.s, frame).values()] });
  }

  return {
    definition,
    store,
    sendText,
    sendBytes,
    authenticate: (pairingCode) => answerAttempt(pairingCode === store.getState().pairingCode),
    getListenerCount: () => listeners.size,
    repeatFrames: () => sendBytes(encodeAllFrames()),
    stopSensor: (sensorId) =>
      store.setState(({ frames }) => ({ frames: frames.filter(({ s }) => s !== sensorId) })),
    start: () => store.setState({ isRunning: true }),

    addListener(listener) {
      listeners.add(listener);
      deliverBytes(encodeAllFrames(), listener);
      return () => listeners.delete(listener);
    },

    sendFrame(frame) {
      const line = serializeFrame(frame);
      if (mode === 'repeating' && typeof parseFrame(line) !== 'string') retainFrame(frame);
      sendText(line);
    },

    stop() {
      store.setState({ isRunning: false });
      const droppedListeners = [...listeners];
      listeners.clear();
      for (const listener of droppedListeners) listener.onDisconnect();
    },
  };
}
