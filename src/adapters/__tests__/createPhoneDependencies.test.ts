import { installFakeBleModule } from '../bluetooth/__tests__/fakeBleModule';

import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { readBuildSettings } from '../../../plugins/readBuildSettings';
import { createPhoneDependencies } from '../createPhoneDependencies';

jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-background-actions', () => ({}));

beforeEach(() => {
  const extra = readBuildSettings({ API_URL: 'https://api.example.com' });
  Constants.expoConfig = { version: '1.2.3', extra };
});

it('takes the API URL and the version from the app config', () => {
  expect(createPhoneDependencies()).toMatchObject({
    apiUrl: 'https://api.example.com',
    appVersion: '1.2.3',
  });
});

it('creates no Bluetooth manager, which would prompt for permission on iOS', () => {
  const { nativeModule } = installFakeBleModule();

  createPhoneDependencies();

  expect(nativeModule.createClient).not.toHaveBeenCalled();
});

it('has a foreground service on Android only', () => {
  const { foregroundService } = createPhoneDependencies();

  expect(foregroundService !== null).toBe(Platform.OS === 'android');
});

it('stores secrets so that they are readable while the phone is locked', async () => {
  await createPhoneDependencies().secureStorage.setItem('pairingCode', '123456');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('pairingCode', '123456', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
