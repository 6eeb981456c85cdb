import { emitDisconnection } from './fakeBleModule';
import { advanceClock, BleErrorCode, flushPromises, setUpTransport } from './setUpTransport';

it('delivers each notification as bytes, also in the middle of a multibyte character', async () => {
  const { hub, openLink } = setUpTransport();
  const { onData } = await openLink();
  const bytes = Buffer.from('{"s":"door-hintertür","k":"opening"}\n');
  const chunks = [bytes.subarray(0, 19), bytes.subarray(19)];

  chunks.forEach((chunk) => hub.sendValue(chunk.toString('base64')));

  expect(onData.mock.calls).toEqual(chunks.map((chunk) => [Uint8Array.from(chunk)]));
});

it('skips a notification without a value', async () => {
  const { hub, openLink } = setUpTransport();
  const { onData } = await openLink();

  hub.sendValue(null);

  expect(onData).not.toHaveBeenCalled();
});

it.each([
  ['the hub leaves range', ({ hub }) => hub.dropLink()],
  ['only the disconnection event arrives', () => emitDisconnection()],
  [
    'the monitor fails',
    ({ hub }) => hub.failMonitor(BleErrorCode.CharacteristicNotifyChangeFailed),
  ],
  ['Bluetooth turns off', ({ radio }) => radio.setState('PoweredOff')],
  ['Bluetooth resets', ({ radio }) => radio.setState('Resetting')],
])('disconnects and reports it once when %s', async (_cause, interruptLink) => {
  const { hub, radio, openLink } = setUpTransport();
  const { onDisconnect } = await openLink();

  interruptLink({ hub, radio });
  await advanceClock(1000);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
  expect(hub.isConnected).toBe(false);
});

it('reports a disconnection that precedes the subscription', async () => {
  const { hub, runAttempt } = setUpTransport();
  const attempt = await runAttempt();
  const onDisconnect = jest.fn();
  hub.dropLink();

  attempt.value.link.subscribe({ onData: jest.fn(), onDisconnect });
  await flushPromises();

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('starts a pending connect from the disconnection handler without a timer', async () => {
  const { hub, openLink, startAttempt } = setUpTransport();
  const { onDisconnect } = await openLink();
  onDisconnect.mockImplementation(() => startAttempt({ mode: 'pending' }));
  hub.isInRange = false;

  hub.dropLink();
  await flushPromises();

  expect(hub.pendingConnect).not.toBeNull();
  expect(jest.getTimerCount()).toBe(0);
});

it('disconnects on close and calls its listener no more', async () => {
  const { hub, openLink } = setUpTransport();
  const { link, onData, onDisconnect } = await openLink();

  link.close();
  hub.sendValue(btoa('{}\n'));
  await advanceClock(1000);

  expect(hub.isConnected).toBe(false);
  expect(onData).not.toHaveBeenCalled();
  expect(onDisconnect).not.toHaveBeenCalled();
});

it('stays open when the signal of its attempt aborts', async () => {
  const { hub, openLink } = setUpTransport();
  const { abort } = await openLink();

  abort();
  await advanceClock(60_000);

  expect(hub.isConnected).toBe(true);
});

it('stays open when an earlier link to the same hub is closed', async () => {
  const { hub, openLink } = setUpTransport();
  const { link: earlierLink } = await openLink();
  hub.dropLink();
  await openLink();

  earlierLink.close();
  await advanceClock(1000);

  expect(hub.isConnected).toBe(true);
});
