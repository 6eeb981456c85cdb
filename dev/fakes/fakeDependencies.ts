import { randomUUID } from 'node:crypto';

import type { Database } from '../../src/platform/Database';
import type { Dependencies } from '../../src/platform/Dependencies';
import type { SimulatedHub } from '../simulator/simulatedHub';
import { createSimulatedTransport, type SimulatedTransport } from '../simulator/simulatedTransport';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeForegroundService, type FakeForegroundService } from './fakeForegroundService';
import { createFakeTiltSensor, type FakeTiltSensor } from './fakeTiltSensor';
import { createMemoryDatabase } from './memoryDatabase';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import {
  createRecordingCrashReporter,
  type RecordingCrashReporter,
} from './recordingCrashReporter';
import {
  createRecordingDeviceControls,
  type RecordingDeviceControls,
} from './recordingDeviceControls';
import { createRecordingNotifier, type RecordingNotifier } from './recordingNotifier';

export interface FakeDependencies extends Dependencies {
  database: Database;
  hubTransport: SimulatedTransport;
  notifier: RecordingNotifier;
  crashReporter: RecordingCrashReporter;
  secureStorage: MemoryStorage;
  keyValueStorage: MemoryStorage;
  appLifecycle: FakeAppLifecycle;
  tiltSensor: FakeTiltSensor;
  foregroundService: FakeForegroundService | null;
  deviceControls: RecordingDeviceControls;
}

/** Returns a phone for Node that is in range of `hubs` and has empty storage. */
export async function createFakeDependencies(hubs: SimulatedHub[]): Promise<FakeDependencies> {
  const database = await createMemoryDatabase();
  return {
    database,
    openDatabase: async () => database,
    hubTransport: createSimulatedTransport(hubs),
    notifier: createRecordingNotifier(),
    crashReporter: createRecordingCrashReporter(),
    secureStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    appLifecycle: createFakeAppLifecycle(),
    tiltSensor: createFakeTiltSensor(),
    foregroundService: createFakeForegroundService(),
    authBrowser: { authorize: async () => null },
    deviceControls: createRecordingDeviceControls(),
    generateId: randomUUID,
    locale: 'en-GB',
    // Nothing can listen on port 0, so the phone is offline unless a test supplies a server.
    apiUrl: 'http://127.0.0.1:0',
    appVersion: '1.0.0',
  };
}
