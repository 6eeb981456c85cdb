import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { RoundButton } from '../../components/RoundButton';
import type { Vehicle } from '../../domain/vehicle';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { LevelInput } from './useLevelInput';
import { useReadingAge } from './useReadingAge';

interface LevelHeaderProps {
  vehicle: Vehicle;
  input: LevelInput;
}

export function LevelHeader({ vehicle, input }: LevelHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const age = useReadingAge(input.source === 'hub' ? input.sensor : undefined);
  const isCompact = useIsCompact();

  /** Omits the nickname where it would crowd out the source or the age. */
  function getSubtitle(): string {
    if (input.state === 'unavailable') return vehicle.nickname;
    const sourceName = t(`level.sources.${input.source}`);
    if (age) return t('common.pair', { first: sourceName, second: age });
    if (isCompact) return sourceName;
    return t(`level.subtitles.${input.source}`, { nickname: vehicle.nickname });
  }

  return (
    <ScreenHeader
      title={t('level.title')}
      subtitle={getSubtitle()}
      isLive={input.state === 'live'}
      action={
        <RoundButton
          icon="tune-variant"
          label={t('level.dimensions.open')}
          onPress={() => navigation.navigate('VehicleDimensions', { vehicleId: vehicle.id })}
        />
      }
    />
  );
}
