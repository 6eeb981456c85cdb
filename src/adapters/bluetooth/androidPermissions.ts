import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import type { BluetoothPermission } from '../../platform/HubTransport';

const ANDROID_12_API_LEVEL = 31;

/** Before Android 12, a scan needs the location permission and a connection needs none. */
function getRequiredPermissions(): Permission[] {
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function hasAndroidPermission(): Promise<boolean> {
  const checks = getRequiredPermissions().map((permission) => PermissionsAndroid.check(permission));
  return (await Promise.all(checks)).every(Boolean);
}

export async function requestAndroidPermission(): Promise<BluetoothPermission> {
  const permissions = getRequiredPermissions();
  const statusByPermission = await PermissionsAndroid.requestMultiple(permissions);
  const statuses = permissions.map((permission) => statusByPermission[permission]);

  if (statuses.every((status) => status === 'granted')) return 'granted';
  return statuses.includes('never_ask_again') ? 'blocked' : 'denied';
}
