import {
  advanceClock,
  createConnectedVehicle,
  shiftClock,
} from '../../../dev/harness/connectedVehicle';
import { createDrawbarFrame } from '../../../dev/harness/frames';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { DAY_MS, MINUTE_MS } from '../../domain/time';

const getSettings = (phone) => phone.services.stores.settings.getState();

async function launchWithStoredSettings(json) {
  const vehicle = await createConnectedVehicle();
  vehicle.phone.dependencies.keyValueStorage.items.set('settings', json);
  await vehicle.restartApp();
  return vehicle;
}

it('keeps changes across a restart', async () => {
  const { phone } = await createConnectedVehicle();
  phone.services.settings.updateSettings({ pressureUnit: 'psi' });
  phone.services.settings.setAlertToggle('gasLow', false);

  await phone.restartApp();

  expect(getSettings(phone)).toMatchObject({
    pressureUnit: 'psi',
    alertToggles: { gasLow: false, tankLow: true },
  });
});

it('stores the defaults on reset', async () => {
  const { phone } = await launchWithStoredSettings('{"tempUnit":"F"}');

  phone.services.settings.resetSettings();
  await phone.restartApp();

  expect(getSettings(phone)).toEqual(DEFAULT_SETTINGS);
});

it('mutes the notifier at launch when the stored sound is muted', async () => {
  const { phone } = await launchWithStoredSettings('{"isSoundMuted":true}');

  expect(phone.dependencies.notifier.store.getState().isMuted).toBe(true);
});

it.each(['', '{"pressureUnit":"ps', 'null', '[]', '7', '{"alertToggles":null}'])(
  'uses the defaults and alerts when the stored settings are %j',
  async (json) => {
    const { hub, phone, getNotifications } = await launchWithStoredSettings(json);

    hub.sendFrame(createDrawbarFrame(108));

    expect(getSettings(phone)).toEqual(DEFAULT_SETTINGS);
    expect(getNotifications()).toHaveLength(1);
  },
);

it('keeps the valid settings beside corrupt ones', async () => {
  const { phone } = await launchWithStoredSettings(
    '{"pressureUnit":"kPa","tempUnit":"F","alertToggles":{"tankLow":0,"gasLow":false}}',
  );

  expect(getSettings(phone)).toMatchObject({
    pressureUnit: 'bar',
    tempUnit: 'F',
    alertToggles: { tankLow: true, gasLow: false, tyreLow: true },
  });
});

it('starts monitoring when the settings cannot be read', async () => {
  const { phone, getVehicle } = await createConnectedVehicle();
  jest
    .spyOn(phone.dependencies.keyValueStorage, 'getItem')
    .mockRejectedValueOnce(new Error('Read failed'));

  await phone.restartApp();

  expect(getVehicle().connection).toBe('connected');
  expect(phone.dependencies.crashReporter.reports).toMatchObject([{ context: 'settings.load' }]);
});

it('formats a timestamp as yesterday once midnight has passed', async () => {
  const { phone } = await createConnectedVehicle();
  const timestamp = Date.now();

  shiftClock(DAY_MS);
  await advanceClock(MINUTE_MS);

  expect(phone.services.stores.formatter.getState().formatTimestamp(timestamp)).toBe(
    'yesterday, 09:00',
  );
});
