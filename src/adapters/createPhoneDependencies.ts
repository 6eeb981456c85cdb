import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createI18n } from '../i18n/createI18n';
import type { Dependencies } from '../platform/Dependencies';
import { createBleHubTransport } from './bluetooth/createBleHubTransport';
import { parseBuildSettings } from './buildSettings';
import { createCrashReporter } from './crashReports/createCrashReporter';
import { createAppLifecycle } from './createAppLifecycle';
import { createAuthBrowser } from './createAuthBrowser';
import { createDatabaseOpener } from './createDatabaseOpener';
import { createDeviceControls } from './createDeviceControls';
import { createForegroundService } from './createForegroundService';
import { createSecureStorage } from './createSecureStorage';
import { createTiltSensor } from './createTiltSensor';
import { getPhoneLocale } from './getPhoneLocale';
import { createNotifier } from './notifications/createNotifier';

/** Starts crash reporting and notification handling. It prompts for no permission. */
export function createPhoneDependencies(): Dependencies {
  const { extra, version = '' } = Constants.expoConfig ?? {};
  const { apiUrl, bugsnagApiKey, hubGattProfile } = parseBuildSettings(extra);
  const crashReporter = createCrashReporter(bugsnagApiKey);
  const appLifecycle = createAppLifecycle();

  return {
    hubTransport: createBleHubTransport(hubGattProfile, appLifecycle, crashReporter),
    notifier: createNotifier(createI18n().t, crashReporter),
    crashReporter,
    openDatabase: createDatabaseOpener(),
    secureStorage: createSecureStorage(),
    keyValueStorage: AsyncStorage,
    appLifecycle,
    tiltSensor: createTiltSensor(),
    foregroundService: Platform.OS === 'android' ? createForegroundService() : null,
    authBrowser: createAuthBrowser(),
    deviceControls: createDeviceControls(crashReporter),
    generateId: randomUUID,
    locale: getPhoneLocale(),
    apiUrl,
    appVersion: version,
  };
}
