import { screen } from '@testing-library/react-native';

import { pressButton, pressButtonTwice } from '../../../__tests__/renderApp';
import { setNotificationPermission } from '../../../__tests__/setNotificationPermission';
import { getSwitch, renderSettings, toggleSwitch } from './renderSettings';

const FOREGROUND_SERVICE_LABEL = 'Keep watching in the background';

async function renderWithPermission(permission) {
  const { phone } = await renderSettings();
  await setNotificationPermission(phone, permission);
  return phone.dependencies;
}

describe('notification permission', () => {
  it.each([
    ['granted', 'Allowed'],
    ['blocked', 'Blocked'],
    ['undetermined', 'Off'],
  ])('shows the prompt result %s as %s', async (promptAnswer, expectedLabel) => {
    const { notifier } = await renderWithPermission('undetermined');
    notifier.store.setState({ promptAnswer });

    await pressButton('Allow notifications');

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens the system settings once on a double tap while it is blocked', async () => {
    const { deviceControls } = await renderWithPermission('blocked');

    await pressButtonTwice('Open settings');

    expect(deviceControls.counts.openedSettings).toBe(1);
  });

  it('shows as allowed after the owner grants it in the system settings', async () => {
    const { phone } = await renderSettings();
    await setNotificationPermission(phone, 'blocked');

    await setNotificationPermission(phone, 'granted');

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open settings' })).not.toBeOnTheScreen();
  });
});

describe('sound', () => {
  async function renderMuteConfirmation() {
    const { phone } = await renderSettings();
    await toggleSwitch('Sound');
    return { isMuted: () => phone.dependencies.notifier.store.getState().isMuted };
  }

  it('warns about the gas alarm before it mutes', async () => {
    const { isMuted } = await renderMuteConfirmation();

    expect(screen.getByText('Mute the gas alarm too?')).toBeOnTheScreen();
    expect(isMuted()).toBe(false);
  });

  it('stays on when the owner declines', async () => {
    await renderMuteConfirmation();

    await pressButton('Keep sound on');

    expect(getSwitch('Sound')).toBeChecked();
  });

  it('mutes on confirmation, and keeps the warning beside the switch', async () => {
    const { isMuted } = await renderMuteConfirmation();

    await pressButtonTwice('Mute all alarms');

    expect(isMuted()).toBe(true);
    expect(getSwitch('Sound')).toHaveTextContent(/Muted, including the gas alarm/);
  });

  it('unmutes without a confirmation', async () => {
    const { isMuted } = await renderMuteConfirmation();
    await pressButton('Mute all alarms');

    await toggleSwitch('Sound');

    expect(isMuted()).toBe(false);
  });

  it('is named as the reason for a silent test alarm while muted', async () => {
    await renderMuteConfirmation();
    await pressButton('Mute all alarms');

    await pressButton('Send a test alarm');

    expect(screen.getByText(/^Test alarm sent without sound/)).toBeOnTheScreen();
  });
});

describe('the test alarm', () => {
  it('sends one critical notification on a double tap', async () => {
    const { notifier } = await renderWithPermission('granted');

    await pressButtonTwice('Send a test alarm');

    expect(notifier.store.getState().notifications).toMatchObject([
      { title: 'Test alarm', severity: 'critical', isSilent: false },
    ]);
    expect(screen.getByText(/^Test alarm sent\./)).toBeOnTheScreen();
  });

  it.each(['undetermined', 'blocked'])(
    'is not sent, and says so, while the permission is %s',
    async (permission) => {
      const { notifier } = await renderWithPermission(permission);

      await pressButton('Send a test alarm');

      expect(notifier.store.getState().notifications).toEqual([]);
      expect(screen.getByText(/^No test alarm was sent/)).toBeOnTheScreen();
    },
  );

  it('offers to turn notifications on', async () => {
    await renderWithPermission('undetermined');
    await pressButton('Send a test alarm');

    await pressButton('Turn on');

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  it('shows a failure of the notifier', async () => {
    const { notifier } = await renderWithPermission('granted');
    jest.spyOn(notifier, 'notify').mockRejectedValue(new Error('Scheduling failed'));

    await pressButton('Send a test alarm');

    expect(screen.getByText(/^The test alarm could not be sent/)).toBeOnTheScreen();
  });
});

describe('alarm delivery', () => {
  it('states the Bluetooth range limit, and that a silenced phone stays silent', async () => {
    await renderSettings();

    expect(screen.getByText(/within Bluetooth range of the hub/)).toBeOnTheScreen();
    expect(screen.getByText(/^A silenced phone stays silent/)).toBeOnTheScreen();
  });

  it('has the foreground service on by default, with the note on battery saving', async () => {
    await renderSettings();

    expect(getSwitch(FOREGROUND_SERVICE_LABEL)).toBeChecked();
    expect(screen.getByText(/battery saving can still stop/)).toBeOnTheScreen();
  });

  it('stops the foreground service when its switch is turned off', async () => {
    const { phone } = await renderSettings();

    await toggleSwitch(FOREGROUND_SERVICE_LABEL);

    expect(phone.dependencies.foregroundService.isRunning()).toBe(false);
    expect(getSwitch(FOREGROUND_SERVICE_LABEL)).toHaveTextContent(/Alarms may stop/);
  });

  it('says that closing the app stops alarms where there is no foreground service', async () => {
    await renderSettings({ foregroundService: null });

    expect(screen.getByText(/^Alarms stop if you swipe Hitchlight closed/)).toBeOnTheScreen();
    expect(screen.queryByText(FOREGROUND_SERVICE_LABEL)).not.toBeOnTheScreen();
  });
});
