// The only import of react-native-ble-plx, so that a compatible fork replaces it in one edit.
export {
  BleError,
  BleErrorCode,
  BleManager,
  type ConnectionOptions,
  ScanMode,
  State,
  type Subscription,
} from 'react-native-ble-plx';
