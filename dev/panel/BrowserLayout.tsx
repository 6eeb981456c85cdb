import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { radii, spacing } from '../../src/theme/metrics';
import type { HubSimulator } from '../simulator/hubSimulator';
import { SimulatorPanel } from './SimulatorPanel';

const APP_WIDTH = 390;
const PANEL_MIN_WINDOW_WIDTH = 840;
const TWO_COLUMN_MIN_WINDOW_WIDTH = 1240;

interface BrowserLayoutProps {
  simulator: HubSimulator;
  children: ReactNode;
}

/** Shows the panel beside the app in a wide window, and only the app in a narrow one. */
export function BrowserLayout({ simulator, children }: BrowserLayoutProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const hasPanel = width >= PANEL_MIN_WINDOW_WIDTH;

  // `children` has the same ancestors at every width, so that a resize does not remount the app.
  return (
    <View style={styles.page}>
      <View style={[styles.row, hasPanel && styles.paddedRow]}>
        <View role="main" style={hasPanel ? [styles.frame, styles.framedApp] : styles.fullSizeApp}>
          {children}
        </View>
        {hasPanel && (
          <View style={[styles.frame, styles.panel]}>
            <SimulatorPanel
              simulator={simulator}
              browserDependencies={globalThis.browserDependencies}
              hasTwoColumns={width >= TWO_COLUMN_MIN_WINDOW_WIDTH}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  row: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  paddedRow: { gap: spacing.gutter, padding: spacing.gutter, backgroundColor: palette.backdrop },
  frame: {
    overflow: 'hidden',
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.background,
  },
  fullSizeApp: { flex: 1 },
  framedApp: { boxSizing: 'content-box', width: APP_WIDTH },
  panel: { flex: 1, maxWidth: 960 },
}));
