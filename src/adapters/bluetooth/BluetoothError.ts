import { BleError, BleErrorCode } from './bleLibrary';

/** Replaces the library's errors, whose messages contain the device id. */
export class BluetoothError extends Error {
  override readonly name = 'BluetoothError';

  constructor(readonly errorCode: BleErrorCode) {
    super(`Bluetooth operation failed with errorCode ${errorCode}`);
  }
}

export function getErrorCode(error: unknown): BleErrorCode {
  const hasErrorCode = error instanceof BleError || error instanceof BluetoothError;
  return hasErrorCode ? error.errorCode : BleErrorCode.UnknownError;
}
