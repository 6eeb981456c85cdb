import { createSensorRepository } from '../../src/database/sensorRepository';
import { createVehicleRepository } from '../../src/database/vehicleRepository';
import { createSensor } from '../../src/domain/sensor';
import { createVehicle } from '../../src/domain/vehicle';
import type { Database } from '../../src/platform/Database';
import type { Dependencies } from '../../src/platform/Dependencies';
import type { Services } from '../../src/services/createServices';
import { getPairingCodeKey } from '../../src/services/pairingCodeKey';
import { CARAVAN_HUB, MOTORHOME_HUB, type HubFrame } from '../simulator/simulatedHubs';
import { TEST_LOGIN } from '../testLogin';
import { createSampleHistory } from './sampleHistory';

const SAMPLE_VEHICLES = [
  { hub: CARAVAN_HUB, nickname: 'Willow', type: 'caravan' },
  { hub: MOTORHOME_HUB, nickname: 'Blue Van', type: 'motorhome' },
] as const;

async function insertSensor(database: Database, vehicleId: string, frame: HubFrame): Promise<void> {
  const sensor = createSensor({ vehicleId, id: frame.s }, frame.k, null);
  const thresholds =
    frame.k === 'drawbar' ? { maxKg: 100, ladenWeightKg: 1200 } : sensor.thresholds;
  await createSensorRepository(database).saveSettings(sensor, { thresholds, enabled: true });
  await database.run(
    `INSERT INTO readings (sensor_key, value, value2, state, recorded_at)
     SELECT sensor_key, json.value ->> 'value', json.value ->> 'value2', json.value ->> 'state',
       json.value ->> 'recordedAt'
     FROM sensors, json_each(?) AS json WHERE vehicle_id = ? AND hub_sensor_id = ?`,
    [JSON.stringify(createSampleHistory(frame, Date.now())), vehicleId, frame.s],
  );
}

async function insertSampleVehicles(dependencies: Dependencies, userId: string): Promise<void> {
  const database = await dependencies.openDatabase();
  // A reload may have interrupted an earlier call.
  await database.run('DELETE FROM vehicles WHERE user_id = ?', [userId]);
  for (const { hub, nickname, type } of SAMPLE_VEHICLES) {
    const id = dependencies.generateId();
    await dependencies.secureStorage.setItem(getPairingCodeKey(id), hub.pairingCode);
    await createVehicleRepository(database).insertVehicle(
      createVehicle({
        id,
        userId,
        hubId: hub.id,
        nickname,
        type,
        pairedAt: Date.now(),
      }),
    );
    for (const frame of hub.frames) {
      if (frame.k !== 'level') await insertSensor(database, id, frame);
    }
  }
}

/** Gives the test login two paired vehicles with a day of history, on its first sign-in. */
export function seedTestLoginOnSignIn(
  { stores, monitoring }: Services,
  dependencies: Dependencies,
): void {
  const { keyValueStorage, crashReporter } = dependencies;

  async function seedVehicles(userId: string): Promise<void> {
    const markerKey = `seeded.${userId}`;
    if ((await keyValueStorage.getItem(markerKey)) !== null) return;
    await insertSampleVehicles(dependencies, userId);
    await keyValueStorage.setItem(markerKey, 'true');
    const isStillSignedIn = stores.session.getState().session?.user.id === userId;
    if (isStillSignedIn) await monitoring.startMonitoring(userId);
  }

  stores.session.subscribe(({ session }, previousState) => {
    if (session === previousState.session || session?.user.email !== TEST_LOGIN.email) return;
    seedVehicles(session.user.id).catch((error) =>
      crashReporter.reportError(error, 'testLogin.seed'),
    );
  });
}
