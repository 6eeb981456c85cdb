import type { PairingRejection } from '../domain/hubProtocol';
import type { Unsubscribe } from './Unsubscribe';

/** `unknown` covers start-up and a radio that is resetting. */
export type BluetoothState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

/** After `denied` the app may ask again; after `blocked` only system settings can grant it. */
export type BluetoothPermission = 'granted' | 'denied' | 'blocked';

export interface DiscoveredHub {
  /** Opaque, and valid on this phone only. */
  id: string;
  name: string | null;
  rssi: number | null;
}

export type ScanFailure = 'locationServicesOff' | 'scanFailed';

export interface ScanListener {
  /** Called for every advertisement, so repeatedly for one hub. */
  onHub(hub: DiscoveredHub): void;
  /** The scan has ended. */
  onFailure(failure: ScanFailure): void;
}

export interface HubLinkListener {
  onData(chunk: Uint8Array): void;
  /** Called at most once, also when Bluetooth turns off, and never after `HubLink.close`. */
  onDisconnect(): void;
}

/** An authenticated connection to a hub. */
export interface HubLink {
  /** Starts frame notifications. Calls `onDisconnect` if the link has already dropped. */
  subscribe(listener: HubLinkListener): void;
  close(): void;
}

export interface ConnectOptions {
  pairingCode: string;
  /** `timed` fails after 10 s. `pending` waits until the hub is in range, without a JS timer. */
  mode: 'timed' | 'pending';
  /** Rejects the attempt. It has no effect after the attempt has settled. */
  signal: AbortSignal;
}

/** `incompatible`: the device lacks the GATT profile, or its pairing reply is unreadable. */
export type ConnectResult =
  { result: 'accepted'; link: HubLink } | { result: 'incompatible' } | PairingRejection;

export interface HubTransport {
  requestPermission(): Promise<BluetoothPermission>;
  /** Reports the current state and every change. On iOS the first use prompts for permission. */
  watchState(listener: (state: BluetoothState) => void): Unsubscribe;
  startScan(listener: ScanListener): Unsubscribe;
  /**
   * Connects and authenticates. Rejects on a transport error, which is never a refusal.
   * The connection stays open only for `accepted`. A call may directly follow the abort of an
   * earlier attempt, or the close of an earlier link, for the same `hubId`.
   */
  connect(hubId: string, options: ConnectOptions): Promise<ConnectResult>;
}
