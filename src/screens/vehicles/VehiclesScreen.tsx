import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { Wordmark } from '../../components/Wordmark';
import { useVehicles } from '../../hooks/useStores';
import type { RootScreenProps } from '../../routes';

export function VehiclesScreen({ navigation }: RootScreenProps<'Vehicles'>): ReactNode {
  const vehicles = useVehicles();
  return (
    <Screen header={<Wordmark fontSize={26} />}>
      {vehicles.map(({ id, nickname }) => (
        <Card
          key={id}
          isHero
          aria-label={nickname}
          onPress={() => navigation.navigate('VehicleTabs', { vehicleId: id })}
        >
          <AppText variant="title">{nickname}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
