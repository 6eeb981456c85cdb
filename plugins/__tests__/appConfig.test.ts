import { execFileSync } from 'node:child_process';
import { dirname } from 'node:path';

import easConfig from '../../eas.json';

/** Runs every config plugin on Expo's template. Gradle merges the libraries' manifests later. */
function introspectProductionConfig(apiUrl) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: dirname(require.resolve('../../eas.json')),
    env: {
      ...process.env,
      ...easConfig.build.production.env,
      API_URL: apiUrl,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
    stdio: 'pipe',
  });
  return JSON.parse(output)._internal.modResults;
}

const getAttributes = (elements) => elements.map((element) => element.$);
const getShortName = (attributes) => attributes['android:name'].replace('android.permission.', '');

let manifest;
let androidStrings;
let ios;

beforeAll(() => {
  const nativeConfig = introspectProductionConfig('https://api.example.com');
  manifest = nativeConfig.android.manifest.manifest;
  androidStrings = nativeConfig.android.strings.resources.string;
  ios = nativeConfig.ios;
});

it('fails the production profile without an HTTPS API address', () => {
  expect(() => introspectProductionConfig('')).toThrow('API_URL must be an https:// URL');
});

it('turns off right-to-left layout on both platforms', () => {
  const settingName = 'ExpoLocalization_supportsRTL';

  expect(androidStrings.find((element) => element.$.name === settingName)._).toBe('false');
  expect(ios.infoPlist[settingName]).toBe(false);
});

describe('the Android manifest', () => {
  it('requests only the permissions that the app uses', () => {
    const permissions = getAttributes(manifest['uses-permission']).filter(
      (attributes) => attributes['tools:node'] !== 'remove',
    );

    expect(permissions.map(getShortName).sort()).toEqual([
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it.each([
    ['ACTIVITY_RECOGNITION', { 'tools:node': 'remove' }],
    ['BLUETOOTH_SCAN', { 'android:usesPermissionFlags': 'neverForLocation' }],
    ['ACCESS_COARSE_LOCATION', { 'android:maxSdkVersion': '30' }],
    ['ACCESS_FINE_LOCATION', { 'android:maxSdkVersion': '30' }],
  ])('restricts %s with %j', (name, restriction) => {
    const elements = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']];

    const permissions = getAttributes(elements).filter((entry) => getShortName(entry) === name);

    expect(permissions).toMatchObject([restriction]);
  });

  it('declares the foreground service as connectedDevice', () => {
    expect(getAttributes(manifest.application[0].service)).toEqual([
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'connectedDevice',
      },
    ]);
  });

  it('has the drawable without which the foreground service cannot start', () => {
    expect(getAttributes(manifest.application[0]['meta-data'])).toContainEqual(
      expect.objectContaining({ 'android:resource': '@drawable/notification_icon' }),
    );
  });

  it('keeps app data out of backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('the iOS project', () => {
  it('runs in the background only as a Bluetooth central', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['bluetooth-central']);
  });

  it('has a purpose string for each permission that it uses, and no other', () => {
    const purposes = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(purposes)).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringContaining('your vehicle’s sensors'),
      NSMotionUsageDescription: expect.stringContaining('level your vehicle'),
      // A build phase of expo-dev-client removes this one from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('is entitled to time-sensitive notifications and not to push', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('adopts the scene lifecycle', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });
});
