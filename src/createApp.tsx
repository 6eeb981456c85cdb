import type { ComponentType, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from './hooks/useServices';
import { AppRoot } from './navigation/AppRoot';
import type { Dependencies } from './platform/Dependencies';
import { createServices, type Services } from './services/createServices';

/** Starts the services at once, so that alarms do not depend on a mounted screen. */
export function createApp(dependencies: Dependencies): { App: ComponentType; services: Services } {
  const services = createServices(dependencies);
  void services.launch.launchApp();

  function App(): ReactNode {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <I18nextProvider i18n={services.i18n}>
              <ServicesContext value={services}>
                <AppRoot />
              </ServicesContext>
            </I18nextProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { App, services };
}
