// Expo transpiles only this file; tsx loads the TypeScript files that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { readBuildSettings } from './plugins/readBuildSettings';

const APPLICATION_ID = 'app.hitchlight';

export default function createAppConfig(): ExpoConfig {
  return {
    name: 'Hitchlight',
    slug: 'hitchlight',
    scheme: 'hitchlight',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    extra: readBuildSettings(process.env),
    ios: { bundleIdentifier: APPLICATION_ID },
    android: { package: APPLICATION_ID },
    plugins: ['./plugins/withLocalAlerts.ts'],
  };
}
