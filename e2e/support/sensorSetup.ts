import type { Page } from '@playwright/test';

import { CARAVAN_HUB } from '../../dev/simulator/simulatedHubs';

/** Stops `sensorIds` for 11 minutes while the others keep reporting. Requires `page.clock`. */
export async function makeSensorsStale(page: Page, sensorIds: string[], hubId = CARAVAN_HUB.id) {
  await page.evaluate(
    (call) => call.sensorIds.forEach((id) => globalThis.hubSimulator.stopSensor(call.hubId, id)),
    { hubId, sensorIds },
  );
  await page.clock.fastForward('11:00');
}

/** Deletes every stored sensor and reloads with silent hubs, as after pairing a new vehicle. */
export async function removeAllSensors(page: Page) {
  await page.evaluate(async () => {
    globalThis.hubSimulator.hubs.forEach((hub) => hub.stop());
    const database = await globalThis.browserDependencies.openDatabase();
    await database.execute('DELETE FROM sensors');
  });
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => {
      globalThis.hubSimulator.setDriftEnabled(false);
      globalThis.hubSimulator.hubs.forEach((hub) => hub.store.setState({ frames: [] }));
    }),
  );
  await page.reload();
}
