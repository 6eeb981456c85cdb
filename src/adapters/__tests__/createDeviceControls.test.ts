import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createRecordingCrashReporter } from '../../../dev/fakes/recordingCrashReporter';
import { createDeviceControls } from '../createDeviceControls';

jest.mock('expo-keep-awake');

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

it.each([
  [1, true],
  [2, false],
])('after %i of two callers released the screen, awake is %s', async (releaseCount, isAwake) => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  const controls = createDeviceControls(createRecordingCrashReporter());
  const releaseFunctions = [controls.keepScreenAwake(), controls.keepScreenAwake()];

  releaseFunctions.slice(0, releaseCount).forEach((releaseScreen) => releaseScreen());
  await flushPromises();

  expect(activeTags.size > 0).toBe(isAwake);
});

it('reports a refused wake lock once', async () => {
  const error = new Error('No current activity');
  activateKeepAwakeAsync.mockRejectedValue(error);
  deactivateKeepAwake.mockRejectedValue(error);
  const crashReporter = createRecordingCrashReporter();

  createDeviceControls(crashReporter).keepScreenAwake()();
  await flushPromises();

  expect(crashReporter.reports).toEqual([{ error, context: 'keepAwake.activate' }]);
});
