import type { DeviceControls } from '../../src/platform/DeviceControls';

export interface RecordingDeviceControls extends DeviceControls {
  counts: { openedSettings: number; playedHaptics: number; activeWakeLocks: number };
}

export function createRecordingDeviceControls(): RecordingDeviceControls {
  const counts = { openedSettings: 0, playedHaptics: 0, activeWakeLocks: 0 };
  return {
    counts,
    async openSystemSettings() {
      counts.openedSettings += 1;
    },
    playSuccessHaptic() {
      counts.playedHaptics += 1;
    },
    keepScreenAwake() {
      counts.activeWakeLocks += 1;
      return () => {
        counts.activeWakeLocks -= 1;
      };
    },
  };
}
