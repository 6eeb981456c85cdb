import { PermissionsAndroid, Platform } from 'react-native';

import { flushPromises, setUpTransport } from './setUpTransport';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

async function recordStates(transport) {
  const states = [];
  transport.watchState((state) => states.push(state));
  await flushPromises();
  return states;
}

const mockPermissionPrompt = (statuses) =>
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(statuses);

it('creates no manager before the first use', () => {
  const { nativeModule } = setUpTransport();

  expect(nativeModule.createClient).not.toHaveBeenCalled();
});

it('creates the manager with a restoration identifier', async () => {
  const { nativeModule, transport } = setUpTransport();

  await recordStates(transport);

  expect(nativeModule.createClient.mock.calls).toEqual([['hitchlight-hubs']]);
});

it.each([
  ['PoweredOff', 'off'],
  ['Resetting', 'unknown'],
  ['Unknown', 'unknown'],
  ['Unauthorized', 'unauthorized'],
  ['Unsupported', 'unsupported'],
])('reports the current state, then %s as %s', async (nativeState, expectedState) => {
  const { radio, transport } = setUpTransport();
  const states = await recordStates(transport);

  radio.setState(nativeState);

  expect(states).toEqual(['on', expectedState]);
});

it('reports nothing after unsubscribing', async () => {
  const { radio, transport } = setUpTransport();
  const listener = jest.fn();

  transport.watchState(listener)();
  await flushPromises();
  radio.setState('PoweredOff');

  expect(listener).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it.each([
    ['PoweredOn', 'granted'],
    ['PoweredOff', 'granted'],
    ['Unauthorized', 'blocked'],
  ])('waits for the prompt and maps %s to %s', async (nativeState, expectedPermission) => {
    const { radio, transport } = setUpTransport();
    radio.state = 'Unknown';

    const permission = transport.requestPermission();
    await flushPromises();
    radio.setState(nativeState);

    expect(await permission).toBe(expectedPermission);
  });
}

if (Platform.OS === 'android') {
  it.each([
    [30, [LOCATION]],
    [31, [SCAN, CONNECT]],
  ])('on API level %i requests %j', async (androidApiLevel, permissions) => {
    const { transport } = setUpTransport({ androidApiLevel });
    const prompt = mockPermissionPrompt({});

    await transport.requestPermission();

    expect(prompt).toHaveBeenCalledWith(permissions);
  });

  it.each([
    ['granted', { [SCAN]: 'granted', [CONNECT]: 'granted' }],
    ['denied', { [SCAN]: 'granted', [CONNECT]: 'denied' }],
    ['denied', {}],
    ['blocked', { [SCAN]: 'never_ask_again', [CONNECT]: 'denied' }],
  ])('returns %s for the prompt result %j', async (expectedPermission, statuses) => {
    const { transport } = setUpTransport();
    mockPermissionPrompt(statuses);

    expect(await transport.requestPermission()).toBe(expectedPermission);
  });

  it('is unauthorized until the prompt grants the permission', async () => {
    const { transport } = setUpTransport();
    PermissionsAndroid.check.mockImplementation(async (permission) => permission === SCAN);
    const states = await recordStates(transport);
    mockPermissionPrompt({ [SCAN]: 'granted', [CONNECT]: 'granted' });
    PermissionsAndroid.check.mockResolvedValue(true);

    await transport.requestPermission();
    await flushPromises();

    expect(states).toEqual(['unauthorized', 'on']);
  });

  it('reads the permission again on return from system settings', async () => {
    const { setAppState, transport } = setUpTransport();
    PermissionsAndroid.check.mockResolvedValue(false);
    const states = await recordStates(transport);
    setAppState('background');
    PermissionsAndroid.check.mockResolvedValue(true);

    setAppState('active');
    await flushPromises();

    expect(states).toEqual(['unauthorized', 'on']);
  });
}
