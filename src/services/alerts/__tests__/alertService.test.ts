import { advanceClock, createConnectedVehicle } from '../../../../dev/harness/connectedVehicle';
import { createDrawbarFrame, createGasLeakFrame } from '../../../../dev/harness/frames';
import { setDatabaseReadOnly } from '../../../../dev/harness/phoneDatabase';
import { MINUTE_MS } from '../../../domain/time';

it('acknowledges only the given event, and stores that', async () => {
  const { hub, phone, vehicleId, restartApp, getAlerts } = await createConnectedVehicle();
  hub.sendFrame(createDrawbarFrame(108));
  hub.sendFrame(createGasLeakFrame('leak'));

  phone.services.alerts.acknowledgeAlert(vehicleId, getAlerts()[0].id);
  await restartApp();

  expect(getAlerts()).toMatchObject([{ acknowledged: true }, { acknowledged: false }]);
});

it('acknowledges and reports the event whose notification launched the app', async () => {
  const { hub, phone, vehicleId, getAlerts, getNotifications } = await createConnectedVehicle();
  hub.sendFrame(createDrawbarFrame(108));
  phone.dependencies.notifier.tapNotification(getNotifications()[0]);
  await phone.restartApp();
  const listener = jest.fn();

  phone.services.alerts.watchAlertTaps(listener);

  expect(getAlerts()).toMatchObject([{ acknowledged: true }]);
  expect(listener.mock.calls).toEqual([
    [{ alertId: getAlerts()[0].id, vehicleId, sensorId: 'drawbar' }],
  ]);
});

it('ignores a tap on the notification of a removed vehicle', async () => {
  const { hub, phone, vehicleId, getNotifications } = await createConnectedVehicle();
  const listener = jest.fn();
  phone.services.alerts.watchAlertTaps(listener);
  hub.sendFrame(createDrawbarFrame(108));
  await phone.services.vehicles.removeVehicle(vehicleId);

  phone.dependencies.notifier.tapNotification(getNotifications()[0]);

  expect(listener).not.toHaveBeenCalled();
});

it('loads older acknowledged events only on request', async () => {
  const { hub, phone, vehicleId, acknowledgeAlerts, getAlerts } = await createConnectedVehicle();
  for (const loadKg of [101, 70, 102, 70, 103]) {
    hub.sendFrame(createDrawbarFrame(loadKg));
    acknowledgeAlerts();
  }
  await phone.restartApp();
  const eventsAtLaunch = getAlerts();

  await phone.services.alerts.loadAlertHistory(vehicleId);

  expect(eventsAtLaunch).toMatchObject([{ value: 103 }]);
  expect(getAlerts()).toMatchObject([{ value: 101 }, { value: 102 }, { value: 103 }]);
});

it('keeps unsaved changes when it loads the history', async () => {
  const { hub, phone, vehicleId, acknowledgeAlerts, getAlerts } = await createConnectedVehicle();
  hub.sendFrame(createDrawbarFrame(108));
  await setDatabaseReadOnly(phone, true);
  acknowledgeAlerts();
  hub.sendFrame(createGasLeakFrame('leak'));

  await phone.services.alerts.loadAlertHistory(vehicleId);

  expect(getAlerts()).toMatchObject([
    { type: 'drawbarHigh', acknowledged: true },
    { type: 'gasLeak' },
  ]);
});

it('keeps the triggering value and thresholds in the event', async () => {
  const { hub, setThresholds, restartApp, getAlerts } = await createConnectedVehicle();
  hub.sendFrame(createDrawbarFrame(108));

  hub.sendFrame(createDrawbarFrame(120));
  await setThresholds('drawbar', { maxKg: 150 });
  await restartApp();

  expect(getAlerts()).toMatchObject([{ value: 108, thresholds: { maxKg: 100 } }]);
});

it('withdraws the notification of an acknowledged event', async () => {
  const { hub, phone, acknowledgeAlerts, getNotifications } = await createConnectedVehicle();
  hub.sendFrame(createDrawbarFrame(108));

  acknowledgeAlerts();

  expect(phone.dependencies.notifier.store.getState().dismissedIds).toEqual([
    getNotifications()[0].id,
  ]);
});

it('keeps the notification of a newer event when an older one is acknowledged', async () => {
  const { hub, phone, vehicleId, getAlerts } = await createConnectedVehicle();
  hub.sendFrame(createGasLeakFrame('leak'));
  await advanceClock(15 * MINUTE_MS);
  hub.sendFrame(createGasLeakFrame('leak'));

  phone.services.alerts.acknowledgeAlert(vehicleId, getAlerts()[0].id);

  expect(phone.dependencies.notifier.store.getState().dismissedIds).toEqual([]);
});
