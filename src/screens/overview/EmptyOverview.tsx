import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { VehicleSideView } from '../../components/illustrations/VehicleSideView';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import { SECOND_MS } from '../../domain/time';
import type { LiveVehicle } from '../../domain/vehicle';
import { useSensorSelection } from '../../hooks/useStores';
import type { VehicleTabParamList } from '../../routes';
import { spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

/** The hub sends every working sensor on connect, which takes less than this. */
const FIRST_READINGS_TIMEOUT_MS = 5 * SECOND_MS;
const ILLUSTRATION_WIDTH = 220;

function WaitingState({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <EmptyState
      illustration={
        <View style={styles.waiting}>
          <VehicleSideView type={vehicle.type} width={ILLUSTRATION_WIDTH} />
          <ActivityIndicator aria-label={t('common.loading')} color={palette.secondary} />
        </View>
      }
      title={t('overview.waiting.title')}
      message={t('overview.waiting.message')}
    />
  );
}

interface NoDataStateProps {
  vehicle: LiveVehicle;
  reason: 'noSensors' | 'noReadings';
}

function NoDataState({ vehicle, reason }: NoDataStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={
        <VehicleSideView
          type={vehicle.type}
          width={ILLUSTRATION_WIDTH}
          stripeColor="onSurfaceVariant"
        />
      }
      title={t(`overview.${reason}.title`)}
      message={t(`overview.${reason}.message`)}
    />
  );
}

/** Mounts with each connection, which restarts the timeout. */
function ConnectedState({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<VehicleTabParamList>>();
  const hasLevelSensor = useSensorSelection(vehicle.id, (sensors) =>
    sensors.some(({ kind }) => kind === 'level'),
  );
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), FIRST_READINGS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!hasTimedOut) return <WaitingState vehicle={vehicle} />;
  if (!hasLevelSensor) return <NoDataState vehicle={vehicle} reason="noSensors" />;
  return (
    <>
      <EmptyState
        icon={SENSOR_ICONS.level}
        iconColor="secondary"
        title={t('overview.levelOnly.title')}
        message={t('overview.levelOnly.message')}
      />
      <AppButton
        label={t('overview.levelOnly.action')}
        onPress={() => navigation.navigate('Level')}
      />
    </>
  );
}

/** Replaces the tiles while the vehicle has no sensor with a tile. */
export function EmptyOverview({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  switch (vehicle.connection) {
    case 'connecting':
      return <WaitingState vehicle={vehicle} />;
    case 'connected':
      return <ConnectedState vehicle={vehicle} />;
    case 'disconnected':
      return <NoDataState vehicle={vehicle} reason="noReadings" />;
  }
}

const styles = StyleSheet.create({ waiting: { gap: spacing.lg } });
