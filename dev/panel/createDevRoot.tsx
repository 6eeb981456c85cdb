import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { ServicesContext } from '../../src/hooks/useServices';
import type { Services } from '../../src/services/createServices';
import { darkTheme } from '../../src/theme/appTheme';
import type { HubSimulator } from '../simulator/hubSimulator';
import { BrowserLayout } from './BrowserLayout';
import { PhoneLayout } from './PhoneLayout';

/** Returns a root component with `App` and the simulator panel. The panel's theme is always dark. */
export function createDevRoot(
  App: ComponentType,
  services: Services,
  simulator: HubSimulator,
): ComponentType {
  const Layout = Platform.OS === 'web' ? BrowserLayout : PhoneLayout;

  return function DevRoot(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ThemeProvider theme={darkTheme}>
          <Layout simulator={simulator}>
            <App />
          </Layout>
        </ThemeProvider>
      </ServicesContext>
    );
  };
}
