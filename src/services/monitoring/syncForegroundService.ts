import type { ServiceContext } from '../serviceContext';

/** Runs Android's foreground service while it is enabled and there is a vehicle to monitor. */
export function syncForegroundService(context: ServiceContext): void {
  const { foregroundService, stores, appLifecycle, crashReporter, runDetached } = context;
  if (!foregroundService) return;
  let isRunning = false;

  const updateService = (): void => {
    const { bluetoothState } = stores.device.getState();
    const isRequired =
      stores.settings.getState().isForegroundServiceEnabled &&
      stores.vehicles.getState().vehicles.length > 0;
    // Android ends the process if the service starts without Bluetooth permission,
    // and refuses a start from the background.
    const canStart =
      (bluetoothState === 'on' || bluetoothState === 'off') && appLifecycle.isForeground();

    if (isRunning && !isRequired) {
      isRunning = false;
      runDetached('foregroundService.stop', () => foregroundService.stop());
    } else if (!isRunning && isRequired && canStart) {
      isRunning = true;
      const { t } = stores.formatter.getState();
      foregroundService
        .start({
          title: t('alertTexts.foregroundService.title'),
          body: t('alertTexts.foregroundService.body'),
        })
        .catch((error) => {
          isRunning = false;
          crashReporter.reportError(error, 'foregroundService.start');
        });
    }
  };

  stores.settings.subscribe(updateService);
  stores.vehicles.subscribe(updateService);
  stores.device.subscribe(updateService);
  appLifecycle.watchForeground(updateService);
}
