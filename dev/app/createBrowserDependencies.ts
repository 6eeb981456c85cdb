import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { createAppLifecycle } from '../../src/adapters/createAppLifecycle';
import { createAuthBrowser } from '../../src/adapters/createAuthBrowser';
import { createDatabaseOpener } from '../../src/adapters/createDatabaseOpener';
import { getPhoneLocale } from '../../src/adapters/getPhoneLocale';
import type { CrashReporter } from '../../src/platform/CrashReporter';
import type { Dependencies } from '../../src/platform/Dependencies';
import type { HubTransport } from '../../src/platform/HubTransport';
import type { SecureStorage } from '../../src/platform/SecureStorage';
import { createFakeTiltSensor, type FakeTiltSensor } from '../fakes/fakeTiltSensor';
import {
  createRecordingDeviceControls,
  type RecordingDeviceControls,
} from '../fakes/recordingDeviceControls';
import { createRecordingNotifier, type RecordingNotifier } from '../fakes/recordingNotifier';

export interface BrowserDependencies extends Dependencies {
  notifier: RecordingNotifier;
  tiltSensor: FakeTiltSensor;
  deviceControls: RecordingDeviceControls;
}

declare global {
  /** The stand-ins for the phone, for the simulator panel and for browser tests. */
  var browserDependencies: BrowserDependencies | undefined;
  /** A browser test sets this, before the app loads, to its own API's address. */
  var testApiUrl: string | undefined;
}

const unencryptedSecureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(`secure.${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure.${key}`),
};

const consoleCrashReporter: CrashReporter = {
  reportError: (error, context) => console.error(context, error),
  logDroppedFrame: (reasonCode, byteLength) =>
    console.info('Dropped frame', { reasonCode, byteLength }),
  clearStoredData: () => Promise.resolve(),
};

export function createBrowserDependencies(
  hubTransport: HubTransport,
  apiUrl: string,
): BrowserDependencies {
  // In the passkey popup, this passes the redirect to the window that opened it.
  const isPasskeyPopup = maybeCompleteAuthSession().type === 'success';

  globalThis.browserDependencies = {
    hubTransport,
    notifier: createRecordingNotifier(),
    crashReporter: consoleCrashReporter,
    // SQLite opens in one window at a time, so the popup stays on the splash screen until it closes.
    openDatabase: isPasskeyPopup ? () => new Promise(() => {}) : createDatabaseOpener(),
    secureStorage: unencryptedSecureStorage,
    keyValueStorage: AsyncStorage,
    appLifecycle: createAppLifecycle(),
    tiltSensor: createFakeTiltSensor(),
    foregroundService: null,
    authBrowser: createAuthBrowser(),
    deviceControls: createRecordingDeviceControls(),
    generateId: randomUUID,
    locale: getPhoneLocale(),
    apiUrl: globalThis.testApiUrl ?? apiUrl,
    appVersion: Constants.expoConfig?.version ?? '',
  };
  return globalThis.browserDependencies;
}
