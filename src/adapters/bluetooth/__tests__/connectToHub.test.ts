import { createNativeError, HUB_ID, PROFILE } from './fakeBleModule';
import { advanceClock, BleErrorCode, flushPromises, setUpTransport } from './setUpTransport';

const HANDSHAKE_OPERATIONS = [
  'discoverAllServicesAndCharacteristicsForDevice',
  'characteristicsForDevice',
  'writeCharacteristicForDevice',
  'readCharacteristicForDevice',
];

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
      nativeModule[operation].mockImplementation(() => new Promise(() => {}));

      const attempt = startAttempt({ mode: 'pending' });
      await advanceClock(16_000);

      expect(attempt.error.errorCode).toBe(BleErrorCode.OperationTimedOut);
      expect(hub.isConnected).toBe(false);
    },
  );
});
