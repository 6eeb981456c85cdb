import { createConnectedVehicle } from '../../../dev/harness/connectedVehicle';
import { createGasLeakFrame } from '../../../dev/harness/frames';
import { countRows, setDatabaseReadOnly } from '../../../dev/harness/phoneDatabase';
import { getPairingCodeKey } from '../pairingCodeKey';

it.each([
  { nickname: `Jo's "van"; -- 🚐` },
  { dimensions: { trackMeters: 1.8, wheelbaseMeters: 3.45 } },
  { levelReferences: { hub: { pitch: 1.2, roll: -0.4 } } },
])('stores %j and changes no other field', async (changes) => {
  const { phone, vehicleId, setGuardMode, restartApp, getVehicle } = await createConnectedVehicle();
  setGuardMode(true);
  const expectedVehicle = { ...getVehicle(), ...changes };

  await phone.services.vehicles.updateVehicle(vehicleId, changes);
  await restartApp();

  expect(getVehicle()).toEqual(expectedVehicle);
});

it('keeps the nickname when the write fails', async () => {
  const { phone, vehicleId, getVehicle } = await createConnectedVehicle();
  await setDatabaseReadOnly(phone, true);

  const update = phone.services.vehicles.updateVehicle(vehicleId, { nickname: 'Blue Van' });

  await expect(update).rejects.toThrow('readonly');
  expect(getVehicle().nickname).toBe('Willow');
});

it('deletes every row and the code of a vehicle whose frames are still arriving', async () => {
  const { hub, phone, vehicleId } = await createConnectedVehicle('repeating');
  hub.sendFrame(createGasLeakFrame('leak'));

  const removal = phone.services.vehicles.removeVehicle(vehicleId);
  hub.sendFrame({ s: 'gasLevel-2', k: 'gasLevel', v: 5 });
  await removal;

  for (const table of ['vehicles', 'sensors', 'readings', 'alerts']) {
    expect(await countRows(phone, table)).toBe(0);
  }
  expect(phone.dependencies.secureStorage.items.has(getPairingCodeKey(vehicleId))).toBe(false);
  expect(phone.dependencies.crashReporter.reports).toEqual([]);
});

it('keeps monitoring a vehicle whose removal fails', async () => {
  const { hub, phone, vehicleId, getNotifications } = await createConnectedVehicle();
  await setDatabaseReadOnly(phone, true);
  await expect(phone.services.vehicles.removeVehicle(vehicleId)).rejects.toThrow('readonly');

  hub.sendFrame(createGasLeakFrame('leak'));

  expect(getNotifications()).toHaveLength(1);
});
