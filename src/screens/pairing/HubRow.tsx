import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormatter, useVehicles } from '../../hooks/useStores';
import type { DiscoveredHub } from '../../platform/HubTransport';
import { getSignalStrength, type SignalStrength } from './discoveredHubs';

const SIGNAL_ICONS: Record<SignalStrength, IconName> = {
  strong: 'signal-cellular-3',
  fair: 'signal-cellular-2',
  weak: 'signal-cellular-1',
  unknown: 'signal-cellular-outline',
};

interface HubRowProps {
  hub: DiscoveredHub;
  onSelect: (hubId: string, hubName: string) => void;
}

export function HubRow({ hub, onSelect }: HubRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pairedVehicle = useVehicles().find(({ hubId }) => hubId === hub.id);
  const name = hub.name || t('pairing.scan.unnamedHub');
  const strength = getSignalStrength(hub.rssi);
  const description = pairedVehicle
    ? t('pairing.scan.alreadyPaired', { nickname: pairedVehicle.nickname })
    : t(`pairing.scan.signals.${strength}`, { rssi: formatter.formatNumber(hub.rssi ?? 0) });

  return (
    <ListRow
      icon={SIGNAL_ICONS[strength]}
      iconColor={pairedVehicle ? 'onSurfaceVariant' : 'secondary'}
      title={name}
      titleColor={pairedVehicle ? 'onSurfaceVariant' : 'onSurface'}
      description={description}
      trailing={pairedVehicle && <Icon name="check-circle" color="normal" />}
      isDisabled={pairedVehicle !== undefined}
      onPress={() => onSelect(hub.id, name)}
    />
  );
}
