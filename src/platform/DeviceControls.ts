import type { Unsubscribe } from './Unsubscribe';

export interface DeviceControls {
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  playSuccessHaptic(): void;
  /** Keeps the screen on until the returned function is called. Calls may overlap. */
  keepScreenAwake(): Unsubscribe;
}
