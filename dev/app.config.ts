import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import createAppConfig from '../app.config';

export default function createDevAppConfig(): ExpoConfig {
  const { icon, android, ...config } = createAppConfig();
  // The native client is built from the root project, so this one needs no plugin or native icon.
  return {
    ...config,
    platforms: ['ios', 'android', 'web'],
    plugins: [],
  };
}
