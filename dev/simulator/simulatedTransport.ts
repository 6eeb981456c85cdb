import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '../../src/domain/time';
import type {
  BluetoothPermission,
  BluetoothState,
  HubLink,
  HubTransport,
  ScanFailure,
} from '../../src/platform/HubTransport';
import type { SimulatedHub } from './simulatedHub';

export interface RadioState {
  power: 'on' | 'off' | 'unsupported';
  permission: BluetoothPermission;
  scanFailure: ScanFailure | null;
  connectDelayMs: number;
}

/** One phone's Bluetooth radio, in range of the given hubs. */
export interface SimulatedTransport extends HubTransport {
  radio: StoreApi<RadioState>;
}

function getBluetoothState({ power, permission }: RadioState): BluetoothState {
  return permission === 'granted' ? power : 'unauthorized';
}

/** Resolves when `hub` is running or `signal` aborts. */
function waitUntilRunning(hub: SimulatedHub, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = hub.store.subscribe(resolveIfDone);
    function resolveIfDone(): void {
      if (!hub.store.getState().isRunning && !signal.aborted) return;
      unsubscribe();
      resolve();
    }
    signal.addEventListener('abort', resolveIfDone);
    resolveIfDone();
  });
}

export function createSimulatedTransport(hubs: SimulatedHub[]): SimulatedTransport {
  const radio = createStore<RadioState>(() => ({
    power: 'on',
    permission: 'granted',
    scanFailure: null,
    connectDelayMs: 0,
  }));

  const isReachable = (hub: SimulatedHub): boolean =>
    getBluetoothState(radio.getState()) === 'on' && hub.store.getState().isRunning;

  function createLink(hub: SimulatedHub): HubLink {
    const subscriptions: (() => void)[] = [];
    const close = (): void => subscriptions.forEach((unsubscribe) => unsubscribe());
    return {
      close,
      subscribe({ onData, onDisconnect }) {
        function disconnectIfUnreachable(): void {
          if (isReachable(hub)) return;
          close();
          onDisconnect();
        }
        if (!isReachable(hub)) return onDisconnect();
        subscriptions.push(
          radio.subscribe(disconnectIfUnreachable),
          hub.addListener({ onData, onDisconnect: disconnectIfUnreachable }),
        );
      },
    };
  }

  return {
    radio,
    requestPermission: async () => radio.getState().permission,

    watchState(listener) {
      listener(getBluetoothState(radio.getState()));
      return radio.subscribe((state) => listener(getBluetoothState(state)));
    },

    startScan({ onHub, onFailure }) {
      const timer = setInterval(() => {
        const { scanFailure } = radio.getState();
        if (scanFailure) {
          clearInterval(timer);
          onFailure(scanFailure);
          return;
        }
        for (const { definition } of hubs.filter(isReachable)) {
          onHub({ id: definition.id, name: definition.name, rssi: definition.rssi });
        }
      }, SECOND_MS / 2);
      return () => clearInterval(timer);
    },

    async connect(hubId, { pairingCode, mode, signal }) {
      const hub = hubs.find(({ definition }) => definition.id === hubId);
      if (hub && mode === 'pending') await waitUntilRunning(hub, signal);
      const { connectDelayMs } = radio.getState();
      if (connectDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, connectDelayMs));
      if (!hub || signal.aborted || !isReachable(hub))
        throw new Error(`Cannot connect to hubId ${hubId}`);

      const reply = hub.authenticate(pairingCode);
      return reply.result === 'accepted' ? { result: 'accepted', link: createLink(hub) } : reply;
    },
  };
}
