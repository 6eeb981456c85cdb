import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { countRows, setDatabaseReadOnly } from '../../../../dev/harness/phoneDatabase';
import {
  advanceClock,
  fillField,
  pressButton,
  pressButtonTwice,
} from '../../../__tests__/renderApp';
import { fillForm, renderFormStep, submitForm, WRONG_CODE } from './pairingDriver';

const getCard = () => screen.getByRole('button', { name: /^Blue Van/ });

async function submitWrongCodes(attemptCount) {
  await fillForm({ code: WRONG_CODE });
  for (let index = 0; index < attemptCount; index += 1) await pressButton('Pair');
}

/** Moves the clock by `durationMs` but runs only the last second's timers, as after a suspension. */
async function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs - 1000);
  await advanceClock(1000);
}

describe('a correct code', () => {
  it('adds a connected card to the vehicle list', async () => {
    await renderFormStep();

    await submitForm({ nickname: 'Blue Van' });

    expect(getCard()).toHaveTextContent(/Motorhome.*Connected/);
  });

  it('is accepted with spaces, as is the nickname', async () => {
    await renderFormStep();

    await submitForm({ code: '123 456', nickname: ' Blue  Van ' });

    expect(getCard()).toHaveAccessibleName(/^Blue Van, /);
  });

  it('pairs once on a double tap', async () => {
    const { hub } = await renderFormStep();
    const authenticate = jest.spyOn(hub, 'authenticate');
    await fillForm();

    await pressButtonTwice('Pair');

    expect(authenticate).toHaveBeenCalledTimes(1);
  });
});

describe('a wrong code', () => {
  it.each([
    [1, '2 attempts left'],
    [2, '1 attempt left'],
    [3, 'Pairing is locked for 5:00'],
  ])('on attempt %d shows "Code not accepted" and "%s"', async (attemptCount, expectedText) => {
    await renderFormStep();

    await submitWrongCodes(attemptCount);

    expect(screen.getByText('Code not accepted')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the button disabled until the last second of the lock', async () => {
    await renderFormStep();
    await submitWrongCodes(3);

    await skipTime(299_000);

    expect(screen.getByText('Pairing is locked for 0:01')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pair' })).toBeDisabled();
  });

  it('can be followed by the correct one once the lock has ended', async () => {
    await renderFormStep();
    await submitWrongCodes(3);
    await skipTime(300_000);

    await submitForm();

    expect(getCard()).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it.each([
    [{ code: '12345' }, 'Enter all 6 digits.'],
    [{ nickname: '  ' }, 'Enter a nickname of 1 to 30 characters.'],
    [{ nickname: 'x'.repeat(31) }, 'Enter a nickname of 1 to 30 characters.'],
  ])('names the rule for %j and uses no attempt', async (values, expectedText) => {
    const { hub } = await renderFormStep();
    const authenticate = jest.spyOn(hub, 'authenticate');

    await submitForm(values);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(authenticate).not.toHaveBeenCalled();
  });

  it('asks for the type, since none is preselected', async () => {
    await renderFormStep();
    fillField('Pairing code', '123456');
    fillField('Nickname', 'Blue Van');

    await pressButton('Pair');

    expect(screen.getByText('Choose motorhome or caravan.')).toBeOnTheScreen();
  });
});

describe('a failed attempt', () => {
  it('reports a lost link without blaming the code', async () => {
    const { hub } = await renderFormStep();
    hub.stop();

    await submitForm();

    expect(screen.getByText('Could not reach the hub')).toBeOnTheScreen();
    expect(screen.queryByText('Code not accepted')).toBeNull();
  });

  it('can be repeated without typing again', async () => {
    const { hub } = await renderFormStep();
    hub.stop();
    await submitForm();
    hub.start();

    await pressButton('Pair');

    expect(getCard()).toBeOnTheScreen();
  });

  it('reports an incompatible hub', async () => {
    const { hubTransport } = await renderFormStep();
    hubTransport.connect = async () => ({ result: 'incompatible' });

    await submitForm();

    expect(screen.getByText('This hub is not compatible')).toBeOnTheScreen();
  });

  it('reports a failed database write', async () => {
    const { phone } = await renderFormStep();
    await setDatabaseReadOnly(phone, true);

    await submitForm();

    expect(screen.getByText('Could not save to this phone')).toBeOnTheScreen();
  });
});

describe('going back', () => {
  it('passes through each step to the vehicle list', async () => {
    await renderFormStep();

    for (const expectedText of ['Step 2 of 3', 'Step 1 of 3', 'Welcome aboard']) {
      await pressButton('Back');
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  });

  if (Platform.OS === 'android') {
    it('goes one step with the system back button', async () => {
      await renderFormStep();

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await advanceClock(1000);

      expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
    });
  }

  it('keeps typed text when the owner declines to discard it', async () => {
    await renderFormStep();
    fillField('Nickname', 'Blue');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Blue');
  });

  it('aborts a pending attempt', async () => {
    const { phone } = await renderFormStep({ radio: { connectDelayMs: 5000 } });
    await submitForm();

    await pressButton('Back');
    await pressButton('Discard changes');
    await advanceClock(5000);

    expect(await countRows(phone, 'vehicles')).toBe(0);
  });
});

describe('an undetermined notification permission', () => {
  async function renderNotificationStep() {
    const context = await renderFormStep({ notificationPermission: 'undetermined' });
    await submitForm();
    return context;
  }

  it('is explained after pairing, before the system prompts', async () => {
    const { notifier } = await renderNotificationStep();

    expect(screen.getByText(/^Notifications warn you/)).toBeOnTheScreen();
    expect(notifier.store.getState().permission).toBe('undetermined');
  });

  it.each([
    ['Allow notifications', 'granted'],
    ['Not now', 'undetermined'],
    ['Close', 'undetermined'],
  ])('after "%s" is %s, and the list shows', async (buttonName, expectedPermission) => {
    const { notifier } = await renderNotificationStep();

    await pressButton(buttonName);

    expect(notifier.store.getState().permission).toBe(expectedPermission);
    expect(getCard()).toBeOnTheScreen();
  });

  it('is requested once on a double tap', async () => {
    const { notifier } = await renderNotificationStep();
    const requestPermission = jest.spyOn(notifier, 'requestPermission');

    await pressButtonTwice('Allow notifications');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});
