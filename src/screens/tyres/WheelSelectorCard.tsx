import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useFormatter, useSensorsOfKind } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import type { SensorScreenProps } from '../sensor/SensorScreenProps';
import { SensorStatusPill } from '../sensor/SensorStatusPill';
import { describeMargin, describeZone } from './tyreText';
import { WheelButton } from './WheelButton';
import { WheelLayout } from './WheelLayout';

/** Every tyre on a top view, and the status of the selected one, which is `sensor`. */
export function WheelSelectorCard({ vehicle, sensor }: SensorScreenProps<'tyre'>): ReactNode {
  const formatter = useFormatter();
  const tyres = useSensorsOfKind(vehicle.id, 'tyre');
  const isCompact = useIsCompact();
  return (
    <Card isHero style={styles.stack}>
      <View role="radiogroup" aria-label={formatter.t('tyres.title')} style={styles.stack}>
        <WheelLayout
          vehicleType={vehicle.type}
          vehicleHeight={isCompact ? 100 : 148}
          tyres={tyres}
          renderWheel={(tyre) => (
            <WheelButton tyre={tyre} isSelected={tyre.id === sensor.id} isCompact={isCompact} />
          )}
        />
      </View>
      <Divider bold />
      <View accessible>
        <CardHeader title={formatter.formatPosition(sensor)}>
          <SensorStatusPill sensor={sensor} label={describeZone(sensor, formatter)} />
        </CardHeader>
        <AppText variant="detail" color="onSurfaceVariant">
          {describeMargin(sensor, formatter)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.gap } });
