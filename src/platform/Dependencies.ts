import type { AppLifecycle } from './AppLifecycle';
import type { AuthBrowser } from './AuthBrowser';
import type { CrashReporter } from './CrashReporter';
import type { Database } from './Database';
import type { DeviceControls } from './DeviceControls';
import type { ForegroundService } from './ForegroundService';
import type { HubTransport } from './HubTransport';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Notifier } from './Notifier';
import type { SecureStorage } from './SecureStorage';
import type { TiltSensor } from './TiltSensor';

/** Everything that the app needs of the phone. An entry point supplies it. */
export interface Dependencies {
  hubTransport: HubTransport;
  notifier: Notifier;
  crashReporter: CrashReporter;
  openDatabase(): Promise<Database>;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  appLifecycle: AppLifecycle;
  tiltSensor: TiltSensor;
  /** Null on iOS, where the `bluetooth-central` background mode wakes the app. */
  foregroundService: ForegroundService | null;
  authBrowser: AuthBrowser;
  deviceControls: DeviceControls;
  generateId(): string;
  /** A BCP 47 tag, such as "en-GB". */
  locale: string;
  apiUrl: string;
  appVersion: string;
}
