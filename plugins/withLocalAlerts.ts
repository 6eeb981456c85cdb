import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Android 14 requires a service type, and react-native-background-actions declares none. */
const withConnectedDeviceService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_NAME,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'connectedDevice' } },
    ];
    return manifestConfig;
  });

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

/** Mods run in reverse order, so this plugin must be listed before expo-notifications. */
const withLocalAlerts: ConfigPlugin = (config) =>
  withoutPushEntitlement(withConnectedDeviceService(config));

export default withLocalAlerts;
