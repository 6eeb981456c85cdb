// The fake native module must exist before the library loads.
import { HUB_ID, installFakeBleModule, PAIRING_CODE, PROFILE } from './fakeBleModule';

import { PermissionsAndroid, Platform } from 'react-native';

import { createRecordingCrashReporter } from '../../../../dev/fakes/recordingCrashReporter';
import { mockAppState } from '../../__tests__/mockAppState';
import { createAppLifecycle } from '../../createAppLifecycle';
import { BleManager } from '../bleLibrary';
import { createBleHubTransport } from '../createBleHubTransport';

export { BleErrorCode } from '../bleLibrary';

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  // The constructor returns the library's singleton.
  await new BleManager().destroy();
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

export const advanceClock = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
export const flushPromises = () => advanceClock(0);

export function setUpTransport({ androidApiLevel = 34 } = {}) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(androidApiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  const setAppState = mockAppState('active');
  const bleModule = installFakeBleModule();
  const crashReporter = createRecordingCrashReporter();
  const transport = createBleHubTransport(PROFILE, createAppLifecycle(), crashReporter);

  /** The returned object gets `value` or `error` when the attempt settles. */
  function startAttempt(options) {
    const controller = new AbortController();
    const attempt = { abort: () => controller.abort() };
    const defaults = { pairingCode: PAIRING_CODE, mode: 'timed', signal: controller.signal };
    transport.connect(HUB_ID, { ...defaults, ...options }).then(
      (value) => (attempt.value = value),
      (error) => (attempt.error = error),
    );
    return attempt;
  }

  async function runAttempt(options) {
    const attempt = startAttempt(options);
    await advanceClock(1000);
    return attempt;
  }

  async function openLink() {
    const { value, abort } = await runAttempt();
    const listener = { onData: jest.fn(), onDisconnect: jest.fn() };
    value.link.subscribe(listener);
    return { link: value.link, abort, ...listener };
  }

  return {
    ...bleModule,
    transport,
    crashReporter,
    setAppState,
    startAttempt,
    runAttempt,
    openLink,
  };
}
