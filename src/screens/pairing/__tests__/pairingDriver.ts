import { act, screen } from '@testing-library/react-native';

import { MOTORHOME_HUB } from '../../../../dev/simulator/simulatedHubs';
import {
  advanceClock,
  createPhone,
  fillField,
  pressButton,
  pressElement,
  renderApp,
} from '../../../__tests__/renderApp';

export const WRONG_CODE = '481526';

/** Shows step 1 to an owner without a vehicle. */
export async function renderPermissionStep({
  radio = {},
  notificationPermission = 'granted',
} = {}) {
  const { phone, getHub } = await createPhone();
  const { hubTransport, notifier } = phone.dependencies;
  hubTransport.radio.setState(radio);
  notifier.store.setState({ permission: notificationPermission });
  await phone.signIn();
  await renderApp(phone);
  await pressButton('Add vehicle');

  async function setRadioState(changes) {
    act(() => hubTransport.radio.setState(changes));
    await advanceClock(1000);
  }

  return { phone, hub: getHub(MOTORHOME_HUB), getHub, hubTransport, notifier, setRadioState };
}

/** Shows step 3 for the motorhome's hub. */
export async function renderFormStep(options = {}) {
  const context = await renderPermissionStep(options);
  await pressButton('Continue');
  await pressButton(MOTORHOME_HUB.name);
  return context;
}

export async function fillForm({ code = MOTORHOME_HUB.pairingCode, nickname = 'Blue Van' } = {}) {
  fillField('Pairing code', code);
  fillField('Nickname', nickname);
  await pressElement(screen.getByRole('radio', { name: 'Motorhome' }));
}

export async function submitForm(values = {}) {
  await fillForm(values);
  await pressButton('Pair');
}
