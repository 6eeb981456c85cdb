import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from 'react-native-paper';

import { AppText } from '../../src/components/AppText';
import { IconDisc } from '../../src/components/IconDisc';
import { RoundButton } from '../../src/components/RoundButton';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { spacing, TOUCH_TARGET_SIZE } from '../../src/theme/metrics';
import type { HubSimulator } from '../simulator/hubSimulator';

interface PanelHeaderProps {
  simulator: HubSimulator;
  onClose?: () => void;
}

export function PanelHeader({ simulator, onClose }: PanelHeaderProps): ReactNode {
  const styles = useStyles();

  function resetSimulator(): void {
    for (const { definition } of simulator.hubs) simulator.resetHub(definition.id);
    simulator.transport.radio.setState({ power: 'on', permission: 'granted' });
  }

  return (
    <View style={styles.header}>
      <IconDisc icon="flask-outline" color="primary" size={40} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          Hub simulator
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          Not part of the app
        </AppText>
      </View>
      <Button
        icon="restore"
        accessibilityLabel="Simulator: reset hubs and Bluetooth"
        onPress={resetSimulator}
        contentStyle={styles.resetButton}
      >
        Reset
      </Button>
      {onClose && <RoundButton icon="close" label="Simulator: close" onPress={onClose} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderColor: palette.outline,
  },
  titles: { flex: 1 },
  resetButton: { minHeight: TOUCH_TARGET_SIZE },
}));
