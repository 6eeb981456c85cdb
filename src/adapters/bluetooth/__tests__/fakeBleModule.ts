// A fake of react-native-ble-plx's native module, modelled on its Java and Swift sources.
// The library's own JavaScript runs on top of it.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export const HUB_ID = 'C4:7C:8D:6A:4F:2A';
export const PAIRING_CODE = '123456';
export const PROFILE = {
  serviceUuid: '0000AAA1-0000-4000-8000-000000000000',
  pairingCharacteristicUuid: '0000AAA2-0000-4000-8000-000000000000',
  framesCharacteristicUuid: '0000AAA3-0000-4000-8000-000000000000',
};

// The library captures this object when it is imported.
NativeModules.BlePlx = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  RestoreStateEvent: 'RestoreStateEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener() {},
  removeListeners() {},
  async destroyClient() {},
};

const { BleErrorCode } = jest.requireActual('../bleLibrary');
const isAndroid = Platform.OS === 'android';
const IOS_DISCONNECTION_DELAY_MS = 100;

const serializeError = (errorCode) => JSON.stringify({ errorCode, deviceID: HUB_ID });
export const createNativeError = (errorCode) => new Error(serializeError(errorCode));
export const emitDisconnection = () =>
  DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: HUB_ID }]);

export function installFakeBleModule() {
  const radio = { state: 'PoweredOn', activeScanCount: 0 };
  const hub = {
    isInRange: true,
    isConnected: false,
    pendingConnect: null,
    monitor: null,
    receivedCodes: [],
    characteristicUuids: [PROFILE.pairingCharacteristicUuid, PROFILE.framesCharacteristicUuid],
    refusalText: '{"result":"refused","remainingAttemptCount":2}',
  };

  function settleConnect(errorCode) {
    if (!hub.pendingConnect) return;
    const { resolve, reject, timer } = hub.pendingConnect;
    hub.pendingConnect = null;
    hub.isConnected = errorCode === undefined;
    clearTimeout(timer);
    if (hub.isConnected) return resolve({ id: HUB_ID });
    reject(createNativeError(errorCode));
    if (isAndroid) emitDisconnection();
  }

  function failMonitor(errorCode) {
    hub.monitor?.reject(createNativeError(errorCode));
    hub.monitor = null;
  }

  function dropLink() {
    hub.isConnected = false;
    failMonitor(BleErrorCode.DeviceDisconnected);
    emitDisconnection();
  }

  const createGattOperation = (getResult) =>
    jest.fn(async (...parameters) => {
      if (!hub.isConnected) throw createNativeError(BleErrorCode.DeviceNotConnected);
      return getResult(...parameters);
    });

  const nativeModule = Object.assign(NativeModules.BlePlx, {
    createClient: jest.fn(),
    state: async () => radio.state,
    startDeviceScan: jest.fn(async () => void (radio.activeScanCount += 1)),
    stopDeviceScan: async () =>
      void (radio.activeScanCount = Math.max(radio.activeScanCount - 1, 0)),
    isDeviceConnected: jest.fn(async () => hub.isConnected),
    connectToDevice: jest.fn(
      (_id, { timeout }) =>
        new Promise((resolve, reject) => {
          settleConnect(BleErrorCode.OperationCancelled);
          const timer =
            timeout && setTimeout(settleConnect, timeout, BleErrorCode.OperationTimedOut);
          hub.pendingConnect = { resolve, reject, timer };
          if (radio.state !== 'PoweredOn') settleConnect(BleErrorCode.BluetoothPoweredOff);
          if (hub.isInRange) settleConnect();
        }),
    ),
    cancelDeviceConnection: jest.fn(async () => {
      if (hub.isConnected) {
        if (!isAndroid)
          await new Promise((resolve) => setTimeout(resolve, IOS_DISCONNECTION_DELAY_MS));
        dropLink();
        return { id: HUB_ID };
      }
      if (isAndroid && !hub.pendingConnect)
        throw createNativeError(BleErrorCode.DeviceNotConnected);
      settleConnect(BleErrorCode.OperationCancelled);
      if (!isAndroid) throw createNativeError(BleErrorCode.OperationCancelled);
      return { id: HUB_ID };
    }),
    requestMTUForDevice: createGattOperation((id) => ({ id })),
    discoverAllServicesAndCharacteristicsForDevice: createGattOperation((id) => ({ id })),
    servicesForDevice: createGattOperation(() => [{ uuid: PROFILE.serviceUuid.toLowerCase() }]),
    characteristicsForDevice: createGattOperation(() =>
      hub.characteristicUuids.map((uuid) => ({ uuid: uuid.toLowerCase() })),
    ),
    writeCharacteristicForDevice: createGattOperation((_id, _serviceUuid, uuid, value) => {
      if (uuid === PROFILE.pairingCharacteristicUuid) hub.receivedCodes.push(atob(value));
      return { uuid };
    }),
    readCharacteristicForDevice: createGattOperation(() => {
      const isAccepted = hub.receivedCodes.at(-1) === PAIRING_CODE;
      return { value: btoa(isAccepted ? '{"result":"accepted"}' : hub.refusalText) };
    }),
    monitorCharacteristicForDevice: createGattOperation(
      (_id, _serviceUuid, uuid, transactionId) =>
        new Promise((_resolve, reject) => {
          if (uuid === PROFILE.framesCharacteristicUuid) hub.monitor = { transactionId, reject };
        }),
    ),
    async cancelTransaction(transactionId) {
      if (hub.monitor?.transactionId === transactionId)
        failMonitor(BleErrorCode.OperationCancelled);
    },
  });

  Object.assign(hub, {
    dropLink,
    failMonitor,
    enterRange() {
      hub.isInRange = true;
      settleConnect();
    },
    sendValue: (value, transactionId = hub.monitor.transactionId) =>
      DeviceEventEmitter.emit('ReadEvent', [null, { value }, transactionId]),
    sendAdvertisement: (fields) =>
      DeviceEventEmitter.emit('ScanEvent', [
        null,
        { id: HUB_ID, name: null, localName: null, rssi: null, ...fields },
      ]),
  });
  Object.assign(radio, {
    setState(state) {
      radio.state = state;
      if (state !== 'PoweredOn') hub.isConnected = false;
      DeviceEventEmitter.emit('StateChangeEvent', state);
    },
    failScan: (errorCode) =>
      DeviceEventEmitter.emit('ScanEvent', [serializeError(errorCode), null]),
  });

  return { nativeModule, radio, hub };
}
