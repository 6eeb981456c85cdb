import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/AppText';
import { SENSOR_ICONS } from '../../src/components/sensorIcons';
import { createSensor } from '../../src/domain/sensor';
import { useFormatter } from '../../src/hooks/useStores';
import { TOUCH_TARGET_SIZE } from '../../src/theme/metrics';
import type { HubFrame } from '../simulator/simulatedHubs';
import { ControlRow } from './ControlRow';
import { FrameControls } from './FrameControls';
import type { HubControlProps } from './HubControlProps';

interface SensorRowProps extends HubControlProps {
  healthyFrame: HubFrame;
}

export function SensorRow({ simulator, hub, healthyFrame }: SensorRowProps): ReactNode {
  const hubId = hub.definition.id;
  const { s: sensorId, k: kind } = healthyFrame;
  const frame = useStore(hub.store, ({ frames }) => frames.find(({ s }) => s === sensorId));
  const sensor = createSensor({ vehicleId: hubId, id: sensorId }, kind, null);
  const name = useFormatter().formatSensorName(sensor);

  function toggleReporting(): void {
    if (frame) simulator.stopSensor(hubId, sensorId);
    else simulator.resetSensor(hubId, sensorId);
  }

  return (
    <ControlRow
      icon={SENSOR_ICONS[kind]}
      title={name}
      description={kind === 'level' ? 'Pitch and roll' : undefined}
      trailing={
        <IconButton
          icon={frame ? 'pause' : 'play'}
          size={18}
          selected={!frame}
          accessibilityLabel={`Simulate ${name} ${frame ? 'stopping' : 'resuming'}`}
          onPress={toggleReporting}
          style={styles.button}
        />
      }
    >
      {frame ? (
        <FrameControls
          name={name}
          frame={frame}
          onChange={(fields) => simulator.sendFrame(hubId, { ...frame, ...fields })}
        />
      ) : (
        <AppText variant="detail" color="warning">
          Not reporting
        </AppText>
      )}
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, margin: 0 },
});
