import { createConnectedVehicle } from '../../../../dev/harness/connectedVehicle';
import { createTestPhone, flushPromises } from '../../../../dev/harness/testPhone';

function setServiceEnabled(phone, isForegroundServiceEnabled) {
  phone.services.settings.updateSettings({ isForegroundServiceEnabled });
}

async function createPhoneWithStoppedService() {
  const { phone } = await createConnectedVehicle();
  setServiceEnabled(phone, false);
  return { phone, ...phone.dependencies };
}

it('does not run without a vehicle', async () => {
  const phone = await createTestPhone([]);

  await phone.signIn();
  await phone.services.bluetooth.requestPermission();

  expect(phone.dependencies.foregroundService.isRunning()).toBe(false);
});

it('runs by default while a vehicle is paired, also in the background and out of range', async () => {
  const { hub, phone } = await createConnectedVehicle();

  phone.dependencies.appLifecycle.setForeground(false);
  hub.stop();

  expect(phone.dependencies.foregroundService.isRunning()).toBe(true);
});

it.each([
  ['the owner turns it off', ({ phone }) => setServiceEnabled(phone, false)],
  ['the owner signs out', ({ phone }) => phone.services.session.endSession('signedOut')],
  [
    'the last vehicle is removed',
    ({ phone, vehicleId }) => phone.services.vehicles.removeVehicle(vehicleId),
  ],
])('stops when %s', async (_cause, runAction) => {
  const vehicle = await createConnectedVehicle();

  await runAction(vehicle);

  expect(vehicle.phone.dependencies.foregroundService.isRunning()).toBe(false);
});

it('defers its start until the app is in the foreground', async () => {
  const { phone, appLifecycle, foregroundService } = await createPhoneWithStoppedService();
  appLifecycle.setForeground(false);
  setServiceEnabled(phone, true);
  expect(foregroundService.isRunning()).toBe(false);

  appLifecycle.setForeground(true);

  expect(foregroundService.isRunning()).toBe(true);
});

it('defers its start until Bluetooth permission is granted', async () => {
  const { phone, hubTransport, foregroundService } = await createPhoneWithStoppedService();
  hubTransport.radio.setState({ permission: 'denied' });
  setServiceEnabled(phone, true);
  expect(foregroundService.isRunning()).toBe(false);

  hubTransport.radio.setState({ permission: 'granted' });

  expect(foregroundService.isRunning()).toBe(true);
});

it('reports a failed start and retries on the next return to the foreground', async () => {
  const { phone, appLifecycle, foregroundService, crashReporter } =
    await createPhoneWithStoppedService();
  jest.spyOn(foregroundService, 'start').mockRejectedValueOnce(new Error('Start not allowed'));
  setServiceEnabled(phone, true);
  await flushPromises();

  appLifecycle.setForeground(false);
  appLifecycle.setForeground(true);

  expect(crashReporter.reports).toMatchObject([{ context: 'foregroundService.start' }]);
  expect(foregroundService.isRunning()).toBe(true);
});
