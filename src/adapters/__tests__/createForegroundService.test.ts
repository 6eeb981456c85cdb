import { AppRegistry, NativeModules } from 'react-native';

const NOTIFICATION = { title: 'Monitoring', body: 'Willow' };

// The library captures its native module when it is imported.
const nativeModule = { addListener() {}, removeListeners() {} };
NativeModules.RNBackgroundActions = nativeModule;
const { createForegroundService } = jest.requireActual('../createForegroundService');

let service;

beforeEach(() => {
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  Object.assign(nativeModule, { start: jest.fn(), stop: jest.fn() });
  service = createForegroundService();
});

afterEach(() => service.stop());

it('starts one connectedDevice service for overlapping calls', async () => {
  await Promise.all([service.start(NOTIFICATION), service.start(NOTIFICATION)]);

  expect(nativeModule.start.mock.calls).toMatchObject([
    [{ taskTitle: 'Monitoring', taskDesc: 'Willow', foregroundServiceType: ['connectedDevice'] }],
  ]);
  expect(nativeModule.stop).not.toHaveBeenCalled();
});

it('stops a service that is still starting', async () => {
  await Promise.all([service.start(NOTIFICATION), service.stop(), service.stop()]);

  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
});

it('starts after a refused start', async () => {
  nativeModule.start.mockRejectedValueOnce(new Error('Start not allowed'));

  const results = await Promise.allSettled([
    service.start(NOTIFICATION),
    service.start(NOTIFICATION),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  expect(nativeModule.start).toHaveBeenCalledTimes(2);
});
