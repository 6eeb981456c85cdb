import type { i18n } from 'i18next';

import type { ReadingQueries } from '../database/readingRepository';
import { createI18n } from '../i18n/createI18n';
import type { Dependencies } from '../platform/Dependencies';
import { createAccountServices, type AccountServices } from './account/createAccountServices';
import { createAlertService, type AlertService } from './alerts/alertService';
import { createBluetoothService, type BluetoothService } from './bluetoothService';
import { createLaunchService, type LaunchService } from './launchService';
import { createMonitoringService, type MonitoringService } from './monitoring/monitoringService';
import { syncForegroundService } from './monitoring/syncForegroundService';
import { createNotificationService, type NotificationService } from './notificationService';
import { createPairingService, type PairingService } from './pairingService';
import { createRetentionService } from './retentionService';
import { createSensorService, type SensorService } from './sensorService';
import { createServiceContext, type ServiceContext } from './serviceContext';
import { createSessionService, type SessionService } from './sessionService';
import { createSettingsService, type SettingsService } from './settingsService';
import { createVehicleService, type VehicleService } from './vehicleService';

export interface Services
  extends
    AccountServices,
    Pick<
      ServiceContext,
      'stores' | 'appLifecycle' | 'crashReporter' | 'deviceControls' | 'tiltSensor' | 'appVersion'
    > {
  i18n: i18n;
  hasForegroundService: boolean;
  launch: LaunchService;
  session: SessionService;
  settings: SettingsService;
  bluetooth: BluetoothService;
  notifications: NotificationService;
  monitoring: MonitoringService;
  pairing: PairingService;
  vehicles: VehicleService;
  sensors: SensorService;
  alerts: AlertService;
  history: ReadingQueries;
}

export function createServices(dependencies: Dependencies): Services {
  const i18n = createI18n();
  const context = createServiceContext(dependencies, i18n.t);
  const settings = createSettingsService(context);
  const bluetooth = createBluetoothService(context);
  const retention = createRetentionService(context);
  const monitoring = createMonitoringService(context, bluetooth, retention);
  const session = createSessionService(context, monitoring);
  const vehicles = createVehicleService(context, monitoring);
  syncForegroundService(context);

  return {
    i18n,
    stores: context.stores,
    appLifecycle: context.appLifecycle,
    crashReporter: context.crashReporter,
    deviceControls: context.deviceControls,
    tiltSensor: context.tiltSensor,
    appVersion: context.appVersion,
    hasForegroundService: context.foregroundService !== null,
    launch: createLaunchService(context, settings, session, retention),
    session,
    ...createAccountServices(context, session, vehicles, settings),
    settings,
    bluetooth,
    notifications: createNotificationService(context),
    monitoring,
    pairing: createPairingService(context, monitoring),
    vehicles,
    sensors: createSensorService(context, monitoring),
    alerts: createAlertService(context),
    history: context.repositories.readings,
  };
}
