import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Portal } from 'react-native-paper';

import { CodeRequiredNotice } from '../../components/CodeRequiredNotice';
import type { LiveVehicle } from '../../domain/vehicle';
import { spacing } from '../../theme/metrics';
import { RemoveVehicleDialog } from './RemoveVehicleDialog';
import { RenameVehicleDialog } from './RenameVehicleDialog';
import { SwipeActions } from './SwipeActions';
import type { VehicleActionName } from './vehicleActions';
import { VehicleCard } from './VehicleCard';
import { VehicleMenu } from './VehicleMenu';

/** A vehicle's card with its swipe actions, its menu and their dialogs. */
export const VehicleListItem = memo(function VehicleListItem({
  vehicle,
}: {
  vehicle: LiveVehicle;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const [activeAction, setActiveAction] = useState<VehicleActionName | null>(null);
  const { id: vehicleId, nickname } = vehicle;
  const closeDialog = (): void => setActiveAction(null);

  function openVehicle(): void {
    if (!isSwiped) navigation.navigate('VehicleTabs', { vehicleId });
  }

  function selectSwipeAction(name: VehicleActionName): void {
    swipeableRef.current?.close();
    setActiveAction(name);
  }

  return (
    <View style={styles.item}>
      <Swipeable
        ref={swipeableRef}
        overshootFriction={8}
        containerStyle={styles.swipeable}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={() => (
          <SwipeActions isRevealed={isSwiped} onAction={selectSwipeAction} />
        )}
      >
        <VehicleCard vehicle={vehicle} onPress={openVehicle} onAction={setActiveAction} />
        {/* A screen reader cannot reach a button inside another, so the menu is the card's sibling. */}
        <View style={styles.menu}>
          <VehicleMenu nickname={nickname} onAction={setActiveAction} />
        </View>
      </Swipeable>
      {vehicle.isCodeRequired && (
        <CodeRequiredNotice
          vehicleId={vehicleId}
          title={t('vehicles.codeRequired', { nickname })}
        />
      )}
      {activeAction === 'rename' && (
        <Portal>
          <RenameVehicleDialog vehicle={vehicle} onDismiss={closeDialog} />
        </Portal>
      )}
      {activeAction === 'remove' && (
        <RemoveVehicleDialog vehicle={vehicle} onDismiss={closeDialog} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  item: { gap: spacing.gap, marginBottom: spacing.gap },
  // The card slides across the gutter to the edge of the screen.
  swipeable: { overflow: 'visible' },
  menu: { position: 'absolute', end: 1, bottom: 1 },
});
