import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { NoticeCard } from '../../components/NoticeCard';
import { StatusPill } from '../../components/StatusPill';
import type { MeasuredAngles } from '../../domain/level';
import type { Vehicle } from '../../domain/vehicle';
import { LevelAdvice } from './LevelAdvice';
import { PhonePlacement } from './PhonePlacement';
import { TiltDisplay } from './TiltDisplay';
import type { LevelInput } from './useLevelInput';

interface LevelContentProps {
  vehicle: Vehicle;
  input: LevelInput;
  /** The input's angles with its source's reference applied. */
  angles: MeasuredAngles | null;
}

/** The tilt and what to do about it, or the reason why it cannot be measured. */
export function LevelContent({ vehicle, input, angles }: LevelContentProps): ReactNode {
  const { t } = useTranslation();
  const isLive = input.state === 'live';

  if (input.state === 'unavailable') {
    return (
      <EmptyState
        icon="spirit-level"
        title={t('level.noSource.title')}
        message={t('level.noSource.message')}
      />
    );
  }
  if (input.state === 'notFlat') {
    return (
      <EmptyState
        illustration={<PhonePlacement vehicleType={vehicle.type} />}
        title={t('level.phone.notFlat.title')}
        message={t('level.phone.notFlat.message')}
      />
    );
  }
  return (
    <>
      {input.state === 'interrupted' && (
        <>
          <NoticeCard
            tone="neutral"
            icon="access-point-off"
            title={t('level.interrupted.title')}
            message={t('level.interrupted.message')}
          />
          <AppButton
            icon="cellphone"
            label={t('level.interrupted.usePhone')}
            onPress={input.switchToPhone}
          />
        </>
      )}
      {input.source === 'phone' && (
        <View style={styles.placementHint}>
          <StatusPill tone="advisory" icon="cellphone" label={t('level.phone.placement')} />
        </View>
      )}
      <TiltDisplay angles={angles} isLive={isLive} vehicleType={vehicle.type} />
      {angles && isLive && <LevelAdvice vehicle={vehicle} angles={angles} />}
    </>
  );
}

const styles = StyleSheet.create({ placementHint: { alignItems: 'center' } });
