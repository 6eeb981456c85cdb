import { type BuildSettings, parseBuildSettings } from '../src/adapters/buildSettings';

const DEVELOPMENT_API_URL = 'http://localhost:3000';

/** Reads the settings that `.env.example` lists. An empty variable counts as unset. */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const apiUrl = environment.API_URL ?? '';
  const buildProfile = environment.BUILD_PROFILE || 'development';
  if (buildProfile !== 'development' && !apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must be an https:// URL when BUILD_PROFILE is ${buildProfile}, received "${apiUrl}"`,
    );
  }

  return parseBuildSettings({
    apiUrl: apiUrl || DEVELOPMENT_API_URL,
    bugsnagApiKey: environment.BUGSNAG_API_KEY || undefined,
    hubGattProfile: {
      serviceUuid: environment.HUB_SERVICE_UUID || '8f1d0001-6c3b-4e7a-9d52-3b7e41a0c9f4',
      pairingCharacteristicUuid:
        environment.HUB_PAIRING_CHARACTERISTIC_UUID || '8f1d0002-6c3b-4e7a-9d52-3b7e41a0c9f4',
      framesCharacteristicUuid:
        environment.HUB_FRAMES_CHARACTERISTIC_UUID || '8f1d0003-6c3b-4e7a-9d52-3b7e41a0c9f4',
    },
  });
}
