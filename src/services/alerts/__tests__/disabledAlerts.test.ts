import { createConnectedVehicle } from '../../../../dev/harness/connectedVehicle';
import { createValueFrame } from '../../../../dev/harness/frames';

const LOW_TANK_FRAME = createValueFrame('freshTank', 8);

function setTypeEnabled({ phone }, isEnabled) {
  phone.services.settings.setAlertToggle('tankLow', isEnabled);
}

function setSensorEnabled({ phone, getSensor }, enabled) {
  const sensor = getSensor('freshTank');
  return phone.services.sensors.saveSettings(sensor, { thresholds: sensor.thresholds, enabled });
}

describe.each([
  ['the type', setTypeEnabled],
  ['the sensor', setSensorEnabled],
])('with alerts turned off for %s', (_scope, setEnabled) => {
  it('keeps the status and raises nothing', async () => {
    const vehicle = await createConnectedVehicle('repeating');
    await setEnabled(vehicle, false);

    vehicle.hub.sendFrame(LOW_TANK_FRAME);

    expect(vehicle.getSensor('freshTank').status).toBe('critical');
    expect(vehicle.getAlerts()).toEqual([]);
  });

  it('still raises other alerts', async () => {
    const vehicle = await createConnectedVehicle('repeating');
    await setEnabled(vehicle, false);

    vehicle.hub.sendFrame(createValueFrame('gasLevel', 8));

    expect(vehicle.getAlerts()).toMatchObject([{ type: 'gasLow' }]);
  });

  it('raises a lasting condition again on the first frame after they are turned on', async () => {
    const vehicle = await createConnectedVehicle();
    vehicle.hub.sendFrame(LOW_TANK_FRAME);
    vehicle.acknowledgeAlerts();
    await setEnabled(vehicle, false);
    await setEnabled(vehicle, true);

    vehicle.hub.sendFrame(LOW_TANK_FRAME);

    expect(vehicle.getAlerts()).toHaveLength(2);
  });
});
