import { advanceClock, createConnectedVehicle } from '../../../dev/harness/connectedVehicle';
import { createGasLeakFrame } from '../../../dev/harness/frames';
import { MINUTE_MS } from '../../domain/time';

describe.each([
  [
    'removing the vehicle',
    ({ phone, vehicleId }) => phone.services.vehicles.removeVehicle(vehicleId),
  ],
  ['signing out', ({ phone }) => phone.services.session.endSession('signedOut')],
])('%s', (_action, stopMonitoring) => {
  it('empties the stores', async () => {
    const vehicle = await createConnectedVehicle('repeating');
    vehicle.hub.sendFrame(createGasLeakFrame('leak'));

    await stopMonitoring(vehicle);
    await advanceClock(MINUTE_MS);

    expect(vehicle.getVehicle()).toBeUndefined();
    expect(vehicle.getSensors()).toEqual([]);
    expect(vehicle.getAlerts()).toEqual([]);
  });

  it('withdraws the notifications', async () => {
    const vehicle = await createConnectedVehicle();
    vehicle.hub.sendFrame(createGasLeakFrame('leak'));

    await stopMonitoring(vehicle);

    const { notifications, dismissedIds } = vehicle.phone.dependencies.notifier.store.getState();
    expect(dismissedIds).toContain(notifications[0].id);
  });

  it('ignores the rest of a frame that is arriving', async () => {
    const vehicle = await createConnectedVehicle();
    vehicle.hub.sendText('{"s":"gasLeak","k":"gasLeak",');

    await stopMonitoring(vehicle);
    vehicle.hub.sendText('"st":"leak"}\n');

    expect(vehicle.getNotifications()).toEqual([]);
    expect(vehicle.phone.dependencies.crashReporter.reports).toEqual([]);
  });

  it.each([
    ['a scheduled retry', true],
    ['a pending connect', false],
  ])('cancels %s', async (_attempt, isForeground) => {
    const vehicle = await createConnectedVehicle();
    const { appLifecycle } = vehicle.phone.dependencies;
    appLifecycle.setForeground(isForeground);
    vehicle.hub.stop();
    await advanceClock(MINUTE_MS);

    await stopMonitoring(vehicle);
    vehicle.hub.start();
    appLifecycle.setForeground(!isForeground);
    await advanceClock(MINUTE_MS);

    expect(vehicle.hub.getListenerCount()).toBe(0);
  });

  it('closes a link that the hub accepts just afterwards', async () => {
    const vehicle = await createConnectedVehicle();
    const link = { subscribe: jest.fn(), close: jest.fn() };
    jest.spyOn(vehicle.phone.dependencies.hubTransport, 'connect').mockImplementation(async () => {
      await stopMonitoring(vehicle);
      return { result: 'accepted', link };
    });

    vehicle.hub.stop();
    await advanceClock(MINUTE_MS);

    expect(link.close).toHaveBeenCalledTimes(1);
    expect(link.subscribe).not.toHaveBeenCalled();
  });
});
