import { advanceClock, createConnectedVehicle } from '../../../dev/harness/connectedVehicle';
import { createDrawbarFrame, createTyreFrame } from '../../../dev/harness/frames';
import { countRows, setDatabaseReadOnly } from '../../../dev/harness/phoneDatabase';
import { MINUTE_MS } from '../../domain/time';

describe('saving thresholds', () => {
  it('judges the last reading at once', async () => {
    const { setThresholds, getSensor, getNotifications } =
      await createConnectedVehicle('repeating');

    await setThresholds('drawbar', { maxKg: 75 });

    expect(getSensor('drawbar').status).toBe('critical');
    expect(getNotifications()).toMatchObject([{ body: '78 kg, 3 kg over the maximum' }]);
  });

  it('changes the status of a stale reading and raises nothing', async () => {
    const { setThresholds, getSensor, getAlerts } = await createConnectedVehicle('repeating');
    await advanceClock(11 * MINUTE_MS);

    await setThresholds('drawbar', { maxKg: 75 });

    expect(getSensor('drawbar')).toMatchObject({ status: 'critical', isStale: true });
    expect(getAlerts()).toEqual([]);
  });

  it('does not repeat an acknowledged alert when nothing changed', async () => {
    const { hub, acknowledgeAlerts, setThresholds, getAlerts } = await createConnectedVehicle();
    hub.sendFrame(createDrawbarFrame(108));
    acknowledgeAlerts();

    await setThresholds('drawbar', {});

    expect(getAlerts()).toHaveLength(1);
  });

  it('confirms the defaults of that sensor only', async () => {
    const { setThresholds, restartApp, getSensor } = await createConnectedVehicle('repeating');

    await setThresholds('tyre-L', {});
    await restartApp();

    expect(getSensor('tyre-L').hasSavedThresholds).toBe(true);
    expect(getSensor('tyre-R').hasSavedThresholds).toBe(false);
  });

  it('survives a restart', async () => {
    const { setThresholds, restartApp, getSensor } = await createConnectedVehicle('repeating');

    await setThresholds('drawbar', { maxKg: 82.5, ladenWeightKg: 1200 });
    await restartApp();

    expect(getSensor('drawbar').thresholds).toEqual({ maxKg: 82.5, ladenWeightKg: 1200 });
  });

  it('judges 4.0 bar as normal for a target of 4.0 and critical for one of 5.5', async () => {
    const { hub, setThresholds, getSensors } = await createConnectedVehicle();
    hub.sendFrame(createTyreFrame('FL', 4));
    hub.sendFrame(createTyreFrame('RL', 4));

    await setThresholds('tyre-FL', { targetBar: 4 });
    await setThresholds('tyre-RL', { targetBar: 5.5 });

    expect(getSensors()).toMatchObject([{ status: 'normal' }, { status: 'critical' }]);
  });

  it.each([
    ['drawbar', { maxKg: 151 }],
    ['freshTank', { criticalPercent: 20 }],
  ])('rejects for %s the thresholds %j and saves nothing', async (sensorId, thresholds) => {
    const { setThresholds, restartApp, getSensor } = await createConnectedVehicle('repeating');

    await expect(setThresholds(sensorId, thresholds)).rejects.toThrow(RangeError);
    await restartApp();

    expect(getSensor(sensorId).hasSavedThresholds).toBe(false);
  });

  it('rejects and changes nothing when the write fails', async () => {
    const { phone, setThresholds, getSensor } = await createConnectedVehicle('repeating');
    await setDatabaseReadOnly(phone, true);

    await expect(setThresholds('drawbar', { maxKg: 75 })).rejects.toThrow('readonly');

    expect(getSensor('drawbar')).toMatchObject({ status: 'normal', thresholds: { maxKg: 100 } });
  });
});

describe('removing a sensor', () => {
  it('deletes its readings and keeps its alerts', async () => {
    const { hub, phone, getSensor, getSensors } = await createConnectedVehicle();
    hub.sendFrame(createDrawbarFrame(108));

    await phone.services.sensors.removeSensor(getSensor('drawbar'));

    expect(getSensors()).toEqual([]);
    expect(await countRows(phone, 'readings')).toBe(0);
    expect(await countRows(phone, 'alerts')).toBe(1);
  });

  it('stores it as a new sensor if it reports again', async () => {
    const { hub, phone, setThresholds, restartApp, getSensor } = await createConnectedVehicle();
    hub.sendFrame(createDrawbarFrame(60));
    await setThresholds('drawbar', { maxKg: 75 });
    await phone.services.sensors.removeSensor(getSensor('drawbar'));

    hub.sendFrame(createDrawbarFrame(60));
    await restartApp();

    expect(getSensor('drawbar')).toMatchObject({ value: 60, hasSavedThresholds: false });
  });
});
