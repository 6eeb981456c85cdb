import { act, screen } from '@testing-library/react-native';

import { createDrawbarFrame, createValueFrame } from '../../../dev/harness/frames';
import { MOTORHOME_HUB } from '../../../dev/simulator/simulatedHubs';
import {
  advanceClock,
  fillField,
  openTab,
  pressButton,
  renderApp,
  renderVehicleList,
} from '../../__tests__/renderApp';
import { SECOND_MS } from '../../domain/time';

/** Shows the vehicle list after Willow's drawbar has raised a notification. */
async function renderNotifiedVehicle() {
  const vehicle = await renderVehicleList();
  await vehicle.sendFrame(createDrawbarFrame(108));
  return vehicle;
}

async function tapLatestNotification({ phone, getNotifications }) {
  act(() => phone.dependencies.notifier.tapNotification(getNotifications().at(-1)));
  await advanceClock(SECOND_MS);
}

const queryDrawbarHeading = () => screen.queryByRole('heading', { name: 'Drawbar load' });

it('opens the sensor of a tapped notification', async () => {
  const vehicle = await renderNotifiedVehicle();

  await tapLatestNotification(vehicle);

  expect(queryDrawbarHeading()).toBeOnTheScreen();
});

it('acknowledges only the event of the tapped notification', async () => {
  const vehicle = await renderNotifiedVehicle();
  await vehicle.sendFrame(createValueFrame('freshTank', 8));

  await tapLatestNotification(vehicle);

  expect(vehicle.getAlerts()).toMatchObject([
    { type: 'drawbarHigh', acknowledged: false },
    { type: 'tankLow', acknowledged: true },
  ]);
});

it('acknowledges and opens the event whose notification launched the app', async () => {
  const vehicle = await renderNotifiedVehicle();
  screen.unmount();
  await tapLatestNotification(vehicle);

  await renderApp(vehicle.phone);

  expect(queryDrawbarHeading()).toBeOnTheScreen();
  expect(vehicle.getAlerts()).toMatchObject([{ acknowledged: true }]);
});

describe("from another vehicle's tabs", () => {
  async function tapFromOtherVehicle() {
    const vehicle = await renderVehicleList();
    await act(() => vehicle.phone.pairHub(vehicle.getHub(MOTORHOME_HUB), 'Blue Van', 'motorhome'));
    await pressButton(/^Blue Van/);
    await openTab('Alerts');
    await vehicle.sendFrame(createValueFrame('freshTank', 8));
    await tapLatestNotification(vehicle);
  }

  it('opens the sensor of the notifying vehicle, although both have that sensor id', async () => {
    await tapFromOtherVehicle();

    expect(screen.getByRole('heading', { name: 'Fresh water' })).toBeOnTheScreen();
    expect(screen.getByText('Willow · just now')).toBeOnTheScreen();
  });

  it("goes back to the notifying vehicle's overview", async () => {
    await tapFromOtherVehicle();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Willow' })).toBeOnTheScreen();
  });

  it('leaves only the vehicle list below that overview', async () => {
    await tapFromOtherVehicle();
    await pressButton('Back');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Add vehicle' })).toBeOnTheScreen();
  });
});

it('opens the sensor from an editor once the owner discards the unsaved changes', async () => {
  const vehicle = await renderNotifiedVehicle();
  await tapLatestNotification(vehicle);
  await pressButton('Edit limits');
  fillField('Laden weight', '1200');
  await vehicle.sendFrame(createValueFrame('freshTank', 8));
  await tapLatestNotification(vehicle);

  await pressButton('Discard changes');

  expect(screen.getByRole('heading', { name: 'Fresh water' })).toBeOnTheScreen();
});

it('shows the acknowledged event in the alert list when its sensor was removed', async () => {
  const vehicle = await renderNotifiedVehicle();
  await act(() => vehicle.phone.services.sensors.removeSensor(vehicle.getSensor('drawbar')));

  await tapLatestNotification(vehicle);

  expect(screen.getByLabelText(/^Drawbar load too heavy.*acknowledged$/)).toBeOnTheScreen();
});

it('stays on the current screen when the vehicle was removed', async () => {
  const vehicle = await renderNotifiedVehicle();
  await act(() => vehicle.phone.services.vehicles.removeVehicle(vehicle.vehicleId));
  await pressButton('Settings');

  await tapLatestNotification(vehicle);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
