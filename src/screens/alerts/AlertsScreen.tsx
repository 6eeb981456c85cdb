import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { LiveVehicle } from '../../domain/vehicle';
import { useAlertSelection, useUnacknowledgedAlertCount } from '../../hooks/useStores';
import { AcknowledgeAllButton } from './AcknowledgeAllButton';
import { AlertList } from './AlertList';
import { NotificationsOffNotice } from './NotificationsOffNotice';

export function AlertsScreen({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useAlertSelection(vehicle.id, (events) => events.length === 0);
  const newAlertCount = useUnacknowledgedAlertCount(vehicle.id);
  const subtitleWithCount = t('common.pair', {
    first: vehicle.nickname,
    second: t('alerts.newCount', { count: newAlertCount }),
  });

  const header = (
    <ScreenHeader
      title={t('common.tabs.alerts')}
      subtitle={newAlertCount > 0 ? subtitleWithCount : vehicle.nickname}
      action={newAlertCount > 0 && <AcknowledgeAllButton vehicleId={vehicle.id} />}
    />
  );

  return (
    <Screen header={header} isScrollable={isEmpty}>
      {isEmpty ? (
        <>
          <NotificationsOffNotice />
          <EmptyState
            icon="bell-check"
            iconColor="normal"
            title={t('alerts.empty.title')}
            message={t('alerts.empty.message')}
          />
        </>
      ) : (
        <AlertList vehicleId={vehicle.id} />
      )}
    </Screen>
  );
}
