import type { RetentionService } from './retentionService';
import type { ServiceContext } from './serviceContext';
import type { SessionService } from './sessionService';
import type { SettingsService } from './settingsService';

export interface LaunchService {
  /** Loads local state and starts monitoring. A failure sets `launchStatus` and deletes nothing. */
  launchApp(): Promise<void>;
}

export function createLaunchService(
  context: ServiceContext,
  settings: SettingsService,
  session: SessionService,
  retention: RetentionService,
): LaunchService {
  const { stores, repositories, appLifecycle, crashReporter } = context;

  async function launchApp(): Promise<void> {
    stores.session.setState({ launchStatus: 'loading' });
    try {
      await Promise.all([settings.loadSettings(), repositories.checkDatabase()]);
      await session.restoreSession();
      stores.session.setState({ launchStatus: 'ready' });
      retention.pruneReadingsIfDue(Date.now());
    } catch (error) {
      crashReporter.reportError(error, 'app.launch');
      stores.session.setState({ launchStatus: 'failed' });
    }
  }

  // A background launch fails while the keychain is locked, and succeeds once the app is opened.
  appLifecycle.watchForeground((isForeground) => {
    if (isForeground && stores.session.getState().launchStatus === 'failed') void launchApp();
  });

  return { launchApp };
}
