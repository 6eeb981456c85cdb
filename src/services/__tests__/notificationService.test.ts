import { createConnectedVehicle } from '../../../dev/harness/connectedVehicle';
import { createGasLeakFrame } from '../../../dev/harness/frames';
import { countRows } from '../../../dev/harness/phoneDatabase';
import { flushPromises } from '../../../dev/harness/testPhone';

const getPermission = (phone) => phone.services.stores.device.getState().notificationPermission;

async function launchWithPermission(permission) {
  const vehicle = await createConnectedVehicle();
  vehicle.phone.dependencies.notifier.store.setState({ permission });
  await vehicle.restartApp();
  return vehicle;
}

it('prompts while the permission is undetermined', async () => {
  const { phone } = await launchWithPermission('undetermined');

  await phone.services.notifications.requestPermission();

  expect(getPermission(phone)).toBe('granted');
});

it('opens the system settings while the permission is blocked', async () => {
  const { phone } = await launchWithPermission('blocked');

  await phone.services.notifications.requestPermission();

  expect(phone.dependencies.deviceControls.counts.openedSettings).toBe(1);
});

it('reads the permission again on returning to the foreground', async () => {
  const { phone } = await launchWithPermission('blocked');
  phone.dependencies.appLifecycle.setForeground(false);
  phone.dependencies.notifier.store.setState({ permission: 'granted' });

  phone.dependencies.appLifecycle.setForeground(true);
  await flushPromises();

  expect(getPermission(phone)).toBe('granted');
});

it('stores alerts while the permission is blocked', async () => {
  const { hub, phone } = await launchWithPermission('blocked');

  hub.sendFrame(createGasLeakFrame('leak'));

  expect(await countRows(phone, 'alerts')).toBe(1);
});

it('sends a test alarm as an audible critical notification without an event', async () => {
  const { phone, getAlerts } = await createConnectedVehicle();

  await phone.services.notifications.sendTestAlarm();

  expect(phone.dependencies.notifier.store.getState().notifications).toMatchObject([
    { severity: 'critical', isSilent: false },
  ]);
  expect(getAlerts()).toEqual([]);
});
