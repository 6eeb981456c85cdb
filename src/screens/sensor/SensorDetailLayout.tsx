import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionNotice } from '../../components/ConnectionNotice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { RoundButton } from '../../components/RoundButton';
import { useFormatter } from '../../hooks/useStores';
import { RemoveSensorRow } from './RemoveSensorRow';
import type { SensorScreenProps } from './SensorScreenProps';
import { useSensorNavigation } from './useSensorNavigation';

interface SensorDetailLayoutProps extends SensorScreenProps {
  /** Defaults to the sensor's name. */
  title?: string;
  /** True when `children` show several sensors, of which `sensor` is the selected one. */
  isInGroup?: boolean;
  /** The limits in words. Without it the screen offers no editor. */
  limitsSummary?: string;
  /** A further row below "All readings". */
  extraRow?: ReactNode;
  children: ReactNode;
}

/** What every detail screen has around its own cards. */
export function SensorDetailLayout({
  vehicle,
  sensor,
  title,
  isInGroup,
  limitsSummary,
  extraRow,
  children,
}: SensorDetailLayoutProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { openLimits, openReadings } = useSensorNavigation(sensor);
  const isConnected = vehicle.connection === 'connected';
  const hasEditor = limitsSummary !== undefined;

  function describeLimits(summary: string): string {
    if (sensor.enabled && sensor.hasSavedThresholds) return summary;
    const note = t(sensor.enabled ? 'sensors.defaultLimit' : 'detail.alertsOff');
    return t('common.pair', { first: summary, second: note });
  }

  const header = (
    <ScreenHeader
      title={title ?? formatter.formatSensorName(sensor)}
      subtitle={t('common.pair', {
        first: vehicle.nickname,
        second: formatter.formatLastSeen(sensor.lastSeen),
      })}
      isLive={isConnected && !sensor.isStale}
      action={
        hasEditor && (
          <RoundButton icon="tune-variant" label={t('detail.editLimits')} onPress={openLimits} />
        )
      }
    />
  );

  // The notice asks the owner to inspect the sensor, which is unsafe after a reported leak.
  const staleNotice = isConnected && sensor.isStale && sensor.state !== 'leak' && (
    <NoticeCard
      tone="neutral"
      title={t('detail.stale.title')}
      message={t('detail.stale.message')}
    />
  );

  return (
    <Screen header={header}>
      <ConnectionNotice vehicle={vehicle} />
      {!isInGroup && staleNotice}
      {children}
      {/* Above a group, the notice would move the sensor that was just selected. */}
      {isInGroup && staleNotice}
      <ListGroup title={isInGroup ? formatter.formatSensorName(sensor) : undefined}>
        {hasEditor && (
          <ListRow
            icon="tune-variant"
            title={t('detail.limits')}
            description={describeLimits(limitsSummary)}
            onPress={openLimits}
          />
        )}
        <ListRow
          icon="format-list-bulleted"
          title={t('detail.allReadings')}
          onPress={openReadings}
        />
        {extraRow}
        {sensor.isStale && <RemoveSensorRow sensor={sensor} />}
      </ListGroup>
    </Screen>
  );
}
