import { createNativeError, emitDisconnection } from './fakeBleModule';
import { advanceClock, BleErrorCode, flushPromises, setUpTransport } from './setUpTransport';

const resolveAfter = (delayMs, value) =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));

describe('cancellation', () => {
  it('does not connect with a signal that is already aborted', async () => {
    const { nativeModule, runAttempt } = setUpTransport();

    const attempt = await runAttempt({ signal: AbortSignal.abort() });

    expect(attempt.error.errorCode).toBe(BleErrorCode.OperationCancelled);
    expect(nativeModule.connectToDevice).not.toHaveBeenCalled();
  });

  it('cancels a pending connect on abort, without a crash report', async () => {
    const { hub, crashReporter, runAttempt } = setUpTransport();
    hub.isInRange = false;
    const attempt = await runAttempt({ mode: 'pending' });

    attempt.abort();
    await flushPromises();

    expect(attempt.error.errorCode).toBe(BleErrorCode.OperationCancelled);
    expect(hub.pendingConnect).toBeNull();
    expect(crashReporter.reports).toEqual([]);
  });

  it('cancels a connect that the first cancellation overtook', async () => {
    const { hub, nativeModule, startAttempt } = setUpTransport();
    hub.isInRange = false;
    nativeModule.isDeviceConnected.mockImplementationOnce(() => resolveAfter(10, false));
    nativeModule.cancelDeviceConnection.mockImplementationOnce(async () => {
      throw await resolveAfter(10, createNativeError(BleErrorCode.DeviceNotConnected));
    });
    const attempt = startAttempt({ mode: 'pending' });
    await advanceClock(5);

    attempt.abort();
    await advanceClock(1000);

    expect(hub.pendingConnect).toBeNull();
  });

  it('rejects a pending attempt when Bluetooth turns off', async () => {
    const { hub, radio, runAttempt } = setUpTransport();
    hub.isInRange = false;
    const attempt = await runAttempt({ mode: 'pending' });

    radio.setState('PoweredOff');
    await flushPromises();

    expect(attempt.error.errorCode).toBe(BleErrorCode.BluetoothPoweredOff);
  });
});

describe('consecutive attempts', () => {
  it('is unaffected by the disconnection event of an attempt aborted just before', async () => {
    const { hub, runAttempt } = setUpTransport();
    hub.isInRange = false;
    const firstAttempt = await runAttempt();

    firstAttempt.abort();
    const secondAttempt = await runAttempt({ mode: 'pending' });
    emitDisconnection();
    hub.enterRange();
    await advanceClock(60_000);

    expect(secondAttempt.value.result).toBe('accepted');
    expect(hub.isConnected).toBe(true);
  });

  it('never writes the code of an aborted attempt to the next connection', async () => {
    const { hub, nativeModule, runAttempt } = setUpTransport();
    nativeModule.requestMTUForDevice.mockImplementationOnce((id) => resolveAfter(5000, { id }));
    const firstAttempt = await runAttempt({ pairingCode: '000000' });

    firstAttempt.abort();
    await runAttempt();
    await advanceClock(60_000);

    expect(hub).toMatchObject({ receivedCodes: ['123456'], isConnected: true });
  });

  it('waits for a closed link to disconnect, also across an aborted attempt', async () => {
    const { hub, openLink, startAttempt } = setUpTransport();
    const { link } = await openLink();

    link.close();
    startAttempt().abort();
    const { onDisconnect } = await openLink();
    await advanceClock(60_000);

    expect(onDisconnect).not.toHaveBeenCalled();
    expect(hub.isConnected).toBe(true);
  });

  it('connects although the previous disconnection is never confirmed', async () => {
    const { nativeModule, openLink, startAttempt } = setUpTransport();
    const { link } = await openLink();
    nativeModule.cancelDeviceConnection.mockImplementationOnce(() => new Promise(() => {}));

    link.close();
    const attempt = startAttempt();
    await advanceClock(6000);

    expect(attempt.value.result).toBe('accepted');
  });

  it('rejects a duplicate attempt and keeps the open link', async () => {
    const { openLink, runAttempt } = setUpTransport();
    const { onDisconnect } = await openLink();

    const attempt = await runAttempt();

    expect(attempt.error.errorCode).toBe(BleErrorCode.DeviceAlreadyConnected);
    expect(onDisconnect).not.toHaveBeenCalled();
  });
});
