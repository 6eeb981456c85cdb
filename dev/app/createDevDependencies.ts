import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type * as PhoneModule from '../../src/adapters/createPhoneDependencies';
import type { Dependencies } from '../../src/platform/Dependencies';
import { DEV_API_PORT } from '../devApiPort';
import type { HubSimulator } from '../simulator/hubSimulator';
import { createBrowserDependencies } from './createBrowserDependencies';

const CONNECT_DELAY_MS = 400;

/** On a phone only the hub is simulated, so that alarms really sound. */
export function createDevDependencies({ transport: hubTransport }: HubSimulator): Dependencies {
  hubTransport.radio.setState({ connectDelayMs: CONNECT_DELAY_MS });
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const apiUrl = `http://${hostname}:${DEV_API_PORT}`;
  if (Platform.OS === 'web') return createBrowserDependencies(hubTransport, apiUrl);

  const { createPhoneDependencies } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Its native libraries fail to load in a browser.
    require('../../src/adapters/createPhoneDependencies') as typeof PhoneModule;
  return { ...createPhoneDependencies(), hubTransport, apiUrl };
}
