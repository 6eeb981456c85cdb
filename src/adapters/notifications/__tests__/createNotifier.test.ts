import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createRecordingCrashReporter } from '../../../../dev/fakes/recordingCrashReporter';
import { createI18n } from '../../../i18n/createI18n';
import { createNotifier } from '../createNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 },
  AndroidNotificationPriority: { DEFAULT: 'default', MAX: 'max' },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { AndroidImportance } = Notifications;
const ALERT = { alertId: 'alert-1', vehicleId: 'vehicle-1', sensorId: 'gasLeak' };
const GAS_LEAK = {
  id: 'vehicle-1:gasLeak',
  title: 'Gas leak',
  body: 'Close the gas valve.',
  severity: 'critical',
  isSilent: false,
  alert: ALERT,
};

beforeEach(() => jest.resetAllMocks());

function setUpNotifier() {
  return createNotifier(createI18n().t, createRecordingCrashReporter());
}

async function postNotification({ isMuted = false, ...fields } = {}) {
  const notifier = setUpNotifier();
  notifier.setSound(isMuted);
  await notifier.notify({ ...GAS_LEAK, ...fields });
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const channels = new Map(Notifications.setNotificationChannelAsync.mock.calls);
  return { ...request, channel: channels.get(request.trigger.channelId) };
}

describe('delivery', () => {
  it('uses the id as the identifier, so that the system replaces its predecessor', async () => {
    const request = await postNotification();

    expect(request).toMatchObject({
      identifier: GAS_LEAK.id,
      content: { title: 'Gas leak', body: 'Close the gas valve.', data: ALERT },
    });
  });

  it('shows a banner with sound while the app is open', async () => {
    setUpNotifier();
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    const behavior = await handler.handleNotification();

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  it('keeps a dismissal behind the notification that precedes it', async () => {
    const operations = [];
    Notifications.scheduleNotificationAsync.mockImplementation(() => operations.push('notify'));
    Notifications.dismissNotificationAsync.mockImplementation(() => operations.push('dismiss'));
    const notifier = setUpNotifier();

    await Promise.all([notifier.notify(GAS_LEAK), notifier.dismiss(GAS_LEAK.id)]);

    expect(operations).toEqual(['notify', 'dismiss']);
  });

  it('gives a silent notification no sound, vibration or time sensitivity', async () => {
    const { content } = await postNotification({ isSilent: true });

    expect(content).toEqual({
      title: GAS_LEAK.title,
      body: GAS_LEAK.body,
      data: ALERT,
      sound: false,
    });
  });
});

if (Platform.OS === 'ios') {
  it.each([
    ['critical', 'timeSensitive'],
    ['warning', 'active'],
  ])('delivers a %s alert as %s, with sound', async (severity, interruptionLevel) => {
    const { content } = await postNotification({ severity });

    expect(content).toMatchObject({ interruptionLevel, sound: true });
  });

  it('keeps a muted alert time-sensitive and gives it an inaudible sound', async () => {
    const { content } = await postNotification({ isMuted: true });

    expect(content).toMatchObject({ interruptionLevel: 'timeSensitive', sound: 'silence.wav' });
  });
}

if (Platform.OS === 'android') {
  it.each([
    [{}, 'Critical alerts', AndroidImportance.HIGH, undefined],
    [{ isMuted: true }, 'Critical alerts (sound off)', AndroidImportance.HIGH, null],
    [{ severity: 'warning' }, 'Warnings', AndroidImportance.DEFAULT, undefined],
    [
      { severity: 'warning', isMuted: true },
      'Warnings (sound off)',
      AndroidImportance.DEFAULT,
      null,
    ],
    [{ isSilent: true }, 'Quiet updates', AndroidImportance.LOW, null],
  ])('posts %j to the channel %j', async (fields, name, importance, sound) => {
    const { channel } = await postNotification(fields);

    expect(channel).toMatchObject({ name, importance });
    expect(channel.sound).toBe(sound);
  });

  it('gives a muted alert the vibration that keeps its banner', async () => {
    const { content } = await postNotification({ isMuted: true });

    expect(content).toMatchObject({ sound: false, vibrate: expect.any(Array) });
  });

  it('posts an alert although channel creation failed', async () => {
    Notifications.setNotificationChannelAsync.mockRejectedValue(new Error('Binder failure'));

    const request = await postNotification();

    expect(request.identifier).toBe(GAS_LEAK.id);
  });

  it('is blocked while the user has turned off the critical channel', async () => {
    const { NONE } = AndroidImportance;
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: NONE });

    expect(await setUpNotifier().getPermission()).toBe('blocked');
  });
}

describe('permission', () => {
  it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('maps %j to %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await setUpNotifier().getPermission()).toBe(expectedPermission);
  });

  it('returns the answer to the prompt', async () => {
    const response = { status: 'undetermined', canAskAgain: true };
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    Notifications.requestPermissionsAsync.mockImplementation(() => (response.status = 'granted'));

    expect(await setUpNotifier().requestPermission()).toBe('granted');
  });
});

describe('taps', () => {
  const createResponse = (date, data) => ({
    notification: { date, request: { identifier: GAS_LEAK.id, content: { data } } },
  });

  function recordTaps(launchResponse = null) {
    const alerts = [];
    Notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
    setUpNotifier().watchAlertTaps((alert) => alerts.push(alert));
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    return { alerts, emitResponse };
  }

  it('reports the tap that launched the app and clears it', () => {
    const { alerts } = recordTaps(createResponse(1, ALERT));

    expect(alerts).toEqual([ALERT]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports the launch tap once when it also arrives as an event', () => {
    const { alerts, emitResponse } = recordTaps(createResponse(1, ALERT));

    emitResponse(createResponse(1, ALERT));

    expect(alerts).toEqual([ALERT]);
  });

  it('reports a tap on a later notification with the same identifier', () => {
    const { alerts, emitResponse } = recordTaps(createResponse(1, ALERT));

    emitResponse(createResponse(2, { ...ALERT, alertId: 'alert-2' }));

    expect(alerts).toMatchObject([{ alertId: 'alert-1' }, { alertId: 'alert-2' }]);
  });

  it('ignores a tap on a notification without an alert', () => {
    const { alerts, emitResponse } = recordTaps();

    emitResponse(createResponse(1, {}));

    expect(alerts).toEqual([]);
  });
});
