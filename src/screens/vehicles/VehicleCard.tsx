import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { VehicleSideView } from '../../components/illustrations/VehicleSideView';
import { LiveIndicator } from '../../components/LiveIndicator';
import { StatusPill } from '../../components/StatusPill';
import type { LiveVehicle } from '../../domain/vehicle';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useAlertSelection, useFormatter, useSensorSelection } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { VEHICLE_ACTIONS, type VehicleActionName } from './vehicleActions';
import { describeLastUpdate, summarizeAlerts, summarizeSensors } from './vehicleSummary';

/** A longer nickname would not fit beside the illustration at title size. */
const MAX_TITLE_LENGTH = 14;

interface VehicleCardProps {
  vehicle: LiveVehicle;
  onPress: () => void;
  onAction: (name: VehicleActionName) => void;
}

export function VehicleCard({ vehicle, onPress, onAction }: VehicleCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();
  const [illustrationWidth, handleIllustrationLayout] = useLayoutWidth();
  const isConnected = vehicle.connection === 'connected';
  const alertEvents = useAlertSelection(vehicle.id, (events) => events);
  const sensorSummary = useSensorSelection(vehicle.id, (sensors) =>
    summarizeSensors(sensors, isConnected, formatter),
  );
  const summary = summarizeAlerts(alertEvents, formatter) ?? sensorSummary;
  const typeText = t(`vehicles.types.${vehicle.type}`);
  const connectionText = t(`connection.states.${vehicle.connection}`);
  const updateText = describeLastUpdate(vehicle, formatter);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = VEHICLE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) onAction(action.name);
  }

  return (
    <Card
      isHero
      aria-label={[vehicle.nickname, typeText, summary.label, connectionText, updateText].join(
        ', ',
      )}
      accessibilityActions={VEHICLE_ACTIONS.map(({ name }) => ({
        name,
        label: t(`vehicles.actions.${name}`),
      }))}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.body}>
        <View style={styles.titles}>
          <AppText variant={vehicle.nickname.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
            {vehicle.nickname}
          </AppText>
          <AppText variant="label" color="onSurfaceVariant" style={styles.type}>
            {typeText}
          </AppText>
          <StatusPill {...summary} />
        </View>
        {!hasLargeText && (
          <View onLayout={handleIllustrationLayout} style={styles.illustration}>
            <VehicleSideView
              type={vehicle.type}
              width={illustrationWidth}
              stripeColor={isConnected ? 'secondary' : 'onSurfaceVariant'}
            />
          </View>
        )}
      </View>
      <View style={styles.footer}>
        <View style={styles.connection}>
          <LiveIndicator isLive={isConnected} />
          <AppText variant="label" color="onSurfaceVariant">
            {connectionText}
          </AppText>
        </View>
        <AppText variant="label" color="onSurfaceVariant">
          {updateText}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { gap: spacing.card, paddingBottom: 0 },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  titles: { flexShrink: 1, alignItems: 'flex-start' },
  type: { marginBottom: spacing.sm },
  illustration: { flex: 1, minWidth: 80, maxWidth: 148 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: 13,
    // The menu button lies over this corner.
    paddingEnd: TOUCH_TARGET_SIZE - spacing.card,
    borderTopWidth: 1,
    borderColor: palette.outline,
  },
  connection: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
