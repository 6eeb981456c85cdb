import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { BluetoothNotice } from '../../components/BluetoothNotice';
import { EmptyState } from '../../components/EmptyState';
import { VehicleSideView } from '../../components/illustrations/VehicleSideView';
import { Screen } from '../../components/layout/Screen';
import { RoundButton } from '../../components/RoundButton';
import { SectionTitle } from '../../components/SectionTitle';
import { Wordmark } from '../../components/Wordmark';
import { useVehicles } from '../../hooks/useStores';
import type { RootScreenProps } from '../../routes';
import { spacing } from '../../theme/metrics';
import { VehicleListItem } from './VehicleListItem';

/** The cards that fit on a screen. The launch does not wait for the others. */
const INITIAL_CARD_COUNT = 4;

function ListHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.listHeader}>
      <BluetoothNotice />
      <SectionTitle title={t('vehicles.title')} />
    </View>
  );
}

export function VehiclesScreen({ navigation }: RootScreenProps<'Vehicles'>): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const isEmpty = vehicles.length === 0;

  return (
    <Screen
      hasIconPattern={isEmpty}
      isScrollable={isEmpty}
      header={
        <View style={styles.header}>
          <Wordmark fontSize={26} />
          <RoundButton
            icon="cog"
            label={t('common.tabs.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      }
      footer={
        <AppButton
          icon="plus"
          label={t('vehicles.add')}
          onPress={() => navigation.navigate('AddVehicle')}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          illustration={<VehicleSideView type="caravan" width={240} />}
          title={t('vehicles.empty.title')}
          message={t('vehicles.empty.message')}
        />
      ) : (
        <FlatList
          data={vehicles}
          renderItem={({ item }) => <VehicleListItem vehicle={item} />}
          initialNumToRender={INITIAL_CARD_COUNT}
          ListHeaderComponent={ListHeader}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.card,
    paddingHorizontal: spacing.gutter,
  },
  listHeader: { gap: spacing.gap },
  list: { paddingHorizontal: spacing.gutter },
});
