import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../src/theme/metrics';
import type { BrowserDependencies } from '../app/createBrowserDependencies';
import type { HubSimulator } from '../simulator/hubSimulator';
import { CARAVAN_HUB } from '../simulator/simulatedHubs';
import { DriftSwitch } from './DriftSwitch';
import { HubPicker } from './HubPicker';
import { NotificationList } from './NotificationList';
import { NotificationPermissionPicker } from './NotificationPermissionPicker';
import { PanelHeader } from './PanelHeader';
import { PresetGrid } from './PresetGrid';
import { SensorList } from './SensorList';
import { TiltControls } from './TiltControls';

interface SimulatorPanelProps {
  simulator: HubSimulator;
  /** Absent on a phone, whose notifications and tilt are real. */
  browserDependencies?: BrowserDependencies;
  hasTwoColumns?: boolean;
  onClose?: () => void;
}

/** The accessible name of each control starts with "Simulate" or "Simulator", unlike the app's. */
export function SimulatorPanel({
  simulator,
  browserDependencies,
  hasTwoColumns,
  onClose,
}: SimulatorPanelProps): ReactNode {
  const [hub, setHub] = useState(() => simulator.getHub(CARAVAN_HUB.id));
  const columnStyle = [styles.sections, hasTwoColumns && styles.fill];

  return (
    <View role="complementary" aria-label="Hub simulator" style={styles.fill}>
      <PanelHeader simulator={simulator} onClose={onClose} />
      <ScrollView contentContainerStyle={[styles.content, hasTwoColumns && styles.columns]}>
        <View style={columnStyle}>
          <HubPicker hubs={simulator.hubs} selectedHub={hub} onSelect={setHub} />
          <PresetGrid simulator={simulator} hub={hub} />
          <DriftSwitch simulator={simulator} />
          {browserDependencies && (
            <>
              <NotificationList notifier={browserDependencies.notifier} />
              <NotificationPermissionPicker notifier={browserDependencies.notifier} />
              <TiltControls tiltSensor={browserDependencies.tiltSensor} />
            </>
          )}
        </View>
        <View style={columnStyle}>
          <SensorList simulator={simulator} hub={hub} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { rowGap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.xs },
  columns: { flexDirection: 'row', columnGap: spacing.gutter },
  sections: { gap: spacing.sm },
});
