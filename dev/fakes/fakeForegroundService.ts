import type { ForegroundService } from '../../src/platform/ForegroundService';

export interface FakeForegroundService extends ForegroundService {
  isRunning(): boolean;
}

export function createFakeForegroundService(): FakeForegroundService {
  let isRunning = false;
  return {
    isRunning: () => isRunning,
    async start() {
      isRunning = true;
    },
    async stop() {
      isRunning = false;
    },
  };
}
