import type { CrashReporter } from '../../src/platform/CrashReporter';

export interface RecordingCrashReporter extends CrashReporter {
  reports: { error: unknown; context: string }[];
  droppedFrames: { reasonCode: string; byteLength: number }[];
}

export function createRecordingCrashReporter(): RecordingCrashReporter {
  const reports: RecordingCrashReporter['reports'] = [];
  const droppedFrames: RecordingCrashReporter['droppedFrames'] = [];
  return {
    reports,
    droppedFrames,
    reportError: (error, context) => reports.push({ error, context }),
    logDroppedFrame: (reasonCode, byteLength) => droppedFrames.push({ reasonCode, byteLength }),
    async clearStoredData() {
      reports.length = 0;
    },
  };
}
