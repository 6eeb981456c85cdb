import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { useServices } from '../../src/hooks/useServices';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import type { HubSimulator } from '../simulator/hubSimulator';
import { SimulatorPanel } from './SimulatorPanel';

interface PhoneLayoutProps {
  simulator: HubSimulator;
  children: ReactNode;
}

/** Adds a dev menu item that opens the panel below the app. */
export function PhoneLayout({ simulator, children }: PhoneLayoutProps): ReactNode {
  const styles = useStyles();
  const { crashReporter } = useServices();
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    registerDevMenuItems([
      { name: 'Open hub simulator', shouldCollapse: true, callback: () => setIsPanelOpen(true) },
    ]).catch((error) => crashReporter.reportError(error, 'devMenu.register'));
  }, [crashReporter]);

  return (
    <View style={styles.screen}>
      <View style={styles.app}>{children}</View>
      {isPanelOpen && (
        <View style={styles.panel}>
          <SimulatorPanel simulator={simulator} onClose={() => setIsPanelOpen(false)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  app: { flex: 1, overflow: 'hidden' },
  panel: {
    height: '42%',
    paddingBottom: initialWindowMetrics?.insets.bottom,
    borderTopWidth: 2,
    borderColor: palette.primary,
  },
}));
