import { createNativeError, emitDisconnection, HUB_ID, PROFILE } from './fakeBleModule';
import { advanceClock, BleErrorCode, flushPromises, setUpTransport } from './setUpTransport';

const HANDSHAKE_OPERATIONS = [
  'discoverAllServicesAndCharacteristicsForDevice',
  'characteristicsForDevice',
  'writeCharacteristicForDevice',
  'readCharacteristicForDevice',
];

const createPendingPromise = () => new Promise(() => {});
const resolveAfter = (delayMs, value) =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));

describe('pairing', () => {
  it('writes the code once and keeps the connection when the hub accepts it', async () => {
    const { hub, runAttempt } = setUpTransport();

    const attempt = await runAttempt();

    expect(attempt.value.result).toBe('accepted');
    expect(hub).toMatchObject({ receivedCodes: ['123456'], isConnected: true });
  });

  it.each([
    { result: 'refused', remainingAttemptCount: 1 },
    { result: 'locked', retryAfterSeconds: 300 },
  ])('returns a $result reply and disconnects', async (reply) => {
    const { hub, runAttempt } = setUpTransport();
    hub.refusalText = `${JSON.stringify(reply)}\n`;

    const attempt = await runAttempt({ pairingCode: '000000' });

    expect(attempt.value).toEqual(reply);
    expect(hub.isConnected).toBe(false);
  });

  it.each(['', 'OK', '{"result":"refused"}'])(
    'treats the reply %j as incompatible',
    async (text) => {
      const { hub, runAttempt } = setUpTransport();
      hub.refusalText = text;

      const attempt = await runAttempt({ pairingCode: '000000' });

      expect(attempt.value).toEqual({ result: 'incompatible' });
    },
  );

  it('sends no code to a device without the frames characteristic', async () => {
    const { hub, runAttempt } = setUpTransport();
    hub.characteristicUuids = [PROFILE.pairingCharacteristicUuid];

    const attempt = await runAttempt();

    expect(attempt.value).toEqual({ result: 'incompatible' });
    expect(hub).toMatchObject({ receivedCodes: [], isConnected: false });
  });

  it('treats a device without the service as incompatible', async () => {
    const { nativeModule, runAttempt } = setUpTransport();
    const error = createNativeError(BleErrorCode.ServiceNotFound);
    nativeModule.characteristicsForDevice.mockRejectedValue(error);

    const attempt = await runAttempt();

    expect(attempt.value).toEqual({ result: 'incompatible' });
  });

  it('connects although the hub refuses an MTU of 247', async () => {
    const { nativeModule, runAttempt } = setUpTransport();
    const error = createNativeError(BleErrorCode.DeviceMTUChangeFailed);
    nativeModule.requestMTUForDevice.mockRejectedValue(error);

    const attempt = await runAttempt();

    expect(nativeModule.requestMTUForDevice).toHaveBeenCalledWith(HUB_ID, 247, expect.any(String));
    expect(attempt.value.result).toBe('accepted');
  });

  it.each(HANDSHAKE_OPERATIONS)('rejects and disconnects when %s fails', async (operation) => {
    const { hub, nativeModule, runAttempt } = setUpTransport();
    nativeModule[operation].mockRejectedValue(createNativeError(BleErrorCode.OperationStartFailed));

    const attempt = await runAttempt();

    expect(attempt.error.errorCode).toBe(BleErrorCode.OperationStartFailed);
    expect(hub.isConnected).toBe(false);
  });

  it('keeps the device id out of its errors', async () => {
    const { nativeModule, runAttempt } = setUpTransport();
    const nativeError = createNativeError(BleErrorCode.DeviceConnectionFailed);
    nativeModule.connectToDevice.mockRejectedValue(nativeError);

    const { error } = await runAttempt();

    expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain(HUB_ID);
  });
});

describe('timeouts', () => {
  it.each([
    [9_999, undefined],
    [10_000, BleErrorCode.OperationTimedOut],
  ])('after %i ms out of range, a timed attempt has errorCode %s', async (elapsedMs, errorCode) => {
    const { hub, startAttempt } = setUpTransport();
    hub.isInRange = false;

    const attempt = startAttempt();
    await advanceClock(elapsedMs);

    expect(attempt.error?.errorCode).toBe(errorCode);
  });

  it('keeps one pending connect until the hub is in range', async () => {
    const { hub, nativeModule, startAttempt } = setUpTransport();
    hub.isInRange = false;
    const attempt = startAttempt({ mode: 'pending' });
    await advanceClock(3_600_000);

    hub.enterRange();
    await flushPromises();

    expect(attempt.value.result).toBe('accepted');
    expect(nativeModule.connectToDevice.mock.calls).toEqual([[HUB_ID, { autoConnect: true }]]);
  });

  it.each(['requestMTUForDevice', ...HANDSHAKE_OPERATIONS])(
    'rejects and disconnects when the hub never answers %s',
    async (operation) => {
      const { hub, nativeModule, startAttempt } = setUpTransport();
      nativeModule[operation].mockImplementation(createPendingPromise);

      const attempt = startAttempt({ mode: 'pending' });
      await advanceClock(16_000);

      expect(attempt.error.errorCode).toBe(BleErrorCode.OperationTimedOut);
      expect(hub.isConnected).toBe(false);
    },
  );
});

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
    expect(crashReporter.reportError).not.toHaveBeenCalled();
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
    nativeModule.cancelDeviceConnection.mockImplementationOnce(createPendingPromise);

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
