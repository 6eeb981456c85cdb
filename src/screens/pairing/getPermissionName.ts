import { Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** Returns the name under which this phone asks for, and lists, the permission to find hubs. */
export function getPermissionName(): 'bluetooth' | 'nearbyDevices' | 'location' {
  if (Platform.OS !== 'android') return 'bluetooth';
  return Platform.Version < ANDROID_12_API_LEVEL ? 'location' : 'nearbyDevices';
}
