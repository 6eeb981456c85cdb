// These tests run the real Bugsnag client and read the HTTP bodies that it passes to `fetch`.
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: async () => ({ isConnected: true }),
  addEventListener: jest.fn(),
}));
jest.mock('expo-secure-store');

const API_KEY = 'a'.repeat(32);
const EMAIL = 'camper@example.com';
const FRAME = { s: 'gasLeak', st: 'leak', v: 97.25 };
const PRIVATE_TEXT = /camper|example\.com|97\.25|leak/i;

let fetchMock;
let originalErrorHandler;

beforeEach(() => {
  // Bugsnag starts once per module registry.
  jest.resetModules();
  jest.useFakeTimers();
  fetchMock = jest.fn(async () => ({ ok: true, text: async () => '' }));
  originalErrorHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(jest.fn());
});

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalErrorHandler);
  jest.clearAllTimers();
  jest.useRealTimers();
});

async function startReporter(apiKey) {
  const { createCrashReporter } = jest.requireActual('../createCrashReporter');
  // Expo installs its own `fetch` when it loads.
  globalThis.fetch = fetchMock;
  const reporter = createCrashReporter(apiKey);
  await jest.advanceTimersByTimeAsync(0);
  return reporter;
}

async function getSentEvents() {
  await jest.advanceTimersByTimeAsync(10);
  return fetchMock.mock.calls.flatMap(([, request]) => JSON.parse(request.body).events);
}

const createErrorWithoutFrames = (message) =>
  Object.assign(new Error(message), { stack: `Error: ${message}\n` });

describe.each([
  ['an address and a reading in the message', () => new Error(`${EMAIL} measured 97.25 kg`)],
  ['a frame in the message', () => new Error(`Cannot store ${JSON.stringify(FRAME)}`)],
  ['a message that parses as a stack frame', () => createErrorWithoutFrames(EMAIL)],
  ['an Error as the cause', () => new Error('Failed', { cause: new Error(EMAIL) })],
  ['an object as the cause', () => new Error('Failed', { cause: { FRAME, EMAIL } })],
  ['a thrown object', () => ({ FRAME, EMAIL })],
  ['a thrown string', () => `Rejected ${EMAIL}`],
])('with %s', (_description, createError) => {
  it.each([
    ['a reported', (reporter, error) => reporter.reportError(error, 'database.write')],
    ['an uncaught', (_reporter, error) => ErrorUtils.getGlobalHandler()(error, true)],
  ])('sends %s error without a reading or an e-mail address', async (_kind, raiseError) => {
    const reporter = await startReporter(API_KEY);

    raiseError(reporter, createError());
    const events = await getSentEvents();

    expect(events).toHaveLength(1);
    expect(JSON.stringify(events).replaceAll(process.cwd(), '')).not.toMatch(PRIVATE_TEXT);
  });
});

it('keeps the context, the class, the stack and the rest of the message', async () => {
  const reporter = await startReporter(API_KEY);

  reporter.reportError(new RangeError('maxKg is out of range, received 900'), 'database.write');
  const [{ context, exceptions }] = await getSentEvents();

  expect(context).toBe('database.write');
  expect(exceptions).toMatchObject([
    { errorClass: 'RangeError', message: 'maxKg is out of range, received [redacted]' },
  ]);
  expect(exceptions[0].stacktrace[0].file).toContain('createCrashReporter.test.ts');
});

it('keeps the code of a Bluetooth error', async () => {
  const reporter = await startReporter(API_KEY);
  const { BluetoothError } = jest.requireActual('../../bluetooth/BluetoothError');

  reporter.reportError(new BluetoothError(201), 'bluetooth.disconnect');
  const [event] = await getSentEvents();

  expect(event.metaData.bluetooth).toEqual({ errorCode: 201 });
});

it('identifies neither the user nor the phone', async () => {
  const reporter = await startReporter(API_KEY);

  reporter.reportError(new Error('Failed'), 'database.write');
  const [event] = await getSentEvents();

  expect(event.user).toEqual({});
  expect(event.device.id).toBeUndefined();
});

it('leaves one breadcrumb per reason and minute, and no automatic ones', async () => {
  const reporter = await startReporter(API_KEY);
  reporter.reportError(new Error('Earlier failure'), 'database.write');
  reporter.logDroppedFrame('invalidJson', 1);
  await jest.advanceTimersByTimeAsync(59_999);
  reporter.logDroppedFrame('invalidJson', 2);
  reporter.logDroppedFrame('unknownKind', 3);
  await jest.advanceTimersByTimeAsync(1);
  reporter.logDroppedFrame('invalidJson', 4);

  reporter.reportError(new Error('Failed'), 'database.write');
  const [, event] = await getSentEvents();

  expect(event.breadcrumbs.map(({ metaData }) => metaData)).toEqual([
    { reasonCode: 'invalidJson', byteLength: 1 },
    { reasonCode: 'unknownKind', byteLength: 3 },
    { reasonCode: 'invalidJson', byteLength: 4 },
  ]);
});

it('sends nothing until an error occurs', async () => {
  await startReporter(API_KEY);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(fetchMock).not.toHaveBeenCalled();
});

it('sends nothing without an API key', async () => {
  const reporter = await startReporter(undefined);

  reporter.reportError(new Error('Failed'), 'database.write');

  expect(await getSentEvents()).toEqual([]);
});

it('stays usable when the keychain is unavailable at launch', async () => {
  jest.requireMock('expo-secure-store').getItem.mockImplementation(() => {
    throw new Error('User interaction is not allowed');
  });

  const reporter = await startReporter(API_KEY);

  expect(() => reporter.reportError(new Error('Failed'), 'database.write')).not.toThrow();
});

it.each([
  ['retries an undelivered report', async () => {}, 1],
  ['drops an undelivered report on clearStoredData', (reporter) => reporter.clearStoredData(), 0],
])('%s', async (_title, runAction, expectedRequestCount) => {
  const reporter = await startReporter(API_KEY);
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  reporter.reportError(new Error('Failed'), 'database.write');
  await jest.advanceTimersByTimeAsync(1000);
  fetchMock.mockClear();

  await runAction(reporter);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(fetchMock).toHaveBeenCalledTimes(expectedRequestCount);
});

it('deletes the anonymous id that Bugsnag stored', async () => {
  const secureStore = jest.requireMock('expo-secure-store');
  const reporter = await startReporter(API_KEY);
  const [anonymousIdKey] = secureStore.setItem.mock.lastCall;

  await reporter.clearStoredData();

  expect(secureStore.deleteItemAsync).toHaveBeenCalledWith(anonymousIdKey);
});
