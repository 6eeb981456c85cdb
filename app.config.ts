// Expo transpiles only this file; tsx loads the TypeScript files that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { readBuildSettings } from './plugins/readBuildSettings';
import { darkPalette, lightPalette } from './src/theme/palettes';

const APPLICATION_ID = 'app.hitchlight';

const BLUETOOTH_PURPOSE =
  'Hitchlight uses Bluetooth to read your vehicle’s sensors and to alert you, also while the app is in the background.';
const MOTION_PURPOSE =
  'Hitchlight measures how your phone is tilted to help you level your vehicle.';

/** The project template and libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const PLUGINS: ExpoConfig['plugins'] = [
  './plugins/withLocalAlerts.ts',
  [
    'react-native-ble-plx',
    {
      modes: ['central'],
      neverForLocation: true,
      // Despite its name, this only marks Bluetooth LE hardware as required on Android.
      isBackgroundEnabled: true,
      bluetoothAlwaysPermission: BLUETOOTH_PURPOSE,
    },
  ],
  [
    'expo-notifications',
    {
      icon: './assets/notification-icon.png',
      color: lightPalette.primary,
      sounds: ['./assets/silence.wav'],
    },
  ],
  // A right-to-left layout would swap the left and right wheels in the tyre and level diagrams.
  ['expo-localization', { supportsRTL: false }],
  ['expo-sensors', { motionPermission: MOTION_PURPOSE }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 128,
      backgroundColor: lightPalette.background,
      dark: { image: './assets/splash-icon.png', backgroundColor: darkPalette.background },
    },
  ],
  // An app that Xcode 27 builds without the scene lifecycle crashes at launch.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
];

export default function createAppConfig(): ExpoConfig {
  return {
    name: 'Hitchlight',
    slug: 'hitchlight',
    scheme: 'hitchlight',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    extra: readBuildSettings(process.env),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: darkPalette.surface,
      },
      permissions: [
        'android.permission.FOREGROUND_SERVICE',
        'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
        'android.permission.HIGH_SAMPLING_RATE_SENSORS',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.WAKE_LOCK',
      ],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: PLUGINS,
  };
}
