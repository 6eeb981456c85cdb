import type { AlertType } from '../domain/alertEvent';
import { parseJson } from '../domain/json';
import { DEFAULT_SETTINGS, parseSettings, type Settings } from '../domain/settings';
import type { ServiceContext } from './serviceContext';

const SETTINGS_KEY = 'settings';

export interface SettingsService {
  /** Never rejects: unreadable settings must not keep the alarms from starting. */
  loadSettings(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
  setAlertToggle(type: AlertType, isEnabled: boolean): void;
  resetSettings(): void;
}

export function createSettingsService(context: ServiceContext): SettingsService {
  const { stores, keyValueStorage, backgroundWriter, notifier, crashReporter } = context;

  function applySettings(changes: Partial<Settings>): void {
    stores.settings.setState(changes);
    notifier.setSound(stores.settings.getState().isSoundMuted);
  }

  function updateSettings(changes: Partial<Settings>): void {
    applySettings(changes);
    const json = JSON.stringify(stores.settings.getState());
    backgroundWriter.enqueueWrite(SETTINGS_KEY, () => keyValueStorage.setItem(SETTINGS_KEY, json));
  }

  return {
    updateSettings,
    resetSettings: () => updateSettings(DEFAULT_SETTINGS),

    async loadSettings() {
      try {
        const json = await keyValueStorage.getItem(SETTINGS_KEY);
        if (json !== null) applySettings(parseSettings(parseJson(json)));
      } catch (error) {
        crashReporter.reportError(error, 'settings.load');
      }
    },

    setAlertToggle(type, isEnabled) {
      const { alertToggles } = stores.settings.getState();
      updateSettings({ alertToggles: { ...alertToggles, [type]: isEnabled } });
    },
  };
}
