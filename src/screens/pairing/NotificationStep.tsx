import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useVehicle } from '../../hooks/useStores';
import type { StepProps } from './addVehicleRoutes';

const EXAMPLE_SENSOR_KINDS = ['gasLeak', 'opening', 'drawbar'] as const;

/** Gives the reason for notifications before the system's prompt, which iOS shows only once. */
export function NotificationStep({ navigation, route }: StepProps<'NotificationStep'>): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const vehicle = useVehicle(route.params.vehicleId);
  const openVehicleList = (): void => navigation.popTo('Vehicles');

  const allow = useAsyncAction('notifications.requestPermission', async () => {
    await notifications.requestPermission();
    openVehicleList();
  });

  return (
    <Screen
      header={
        <ScreenHeader
          isModal
          title={t('pairing.notifications.header')}
          subtitle={vehicle?.nickname}
          isLive={vehicle?.connection === 'connected'}
        />
      }
      footer={
        <>
          <AppButton
            label={t('pairing.notifications.allow')}
            isPending={allow.isPending}
            onPress={allow.run}
          />
          <AppButton
            variant="plain"
            label={t('pairing.notifications.skip')}
            onPress={openVehicleList}
          />
        </>
      }
    >
      <EmptyState
        icon="bell-ring"
        iconColor="secondary"
        title={t('pairing.notifications.title')}
        message={t('pairing.notifications.message')}
      />
      <ListGroup title={t('pairing.notifications.reasonsTitle')}>
        {EXAMPLE_SENSOR_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={SENSOR_ICONS[kind]}
            iconColor="secondary"
            title={t(`pairing.notifications.reasons.${kind}`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
