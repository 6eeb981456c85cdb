import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { RoundButton } from '../../components/RoundButton';
import type { Vehicle } from '../../domain/vehicle';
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
  // The age replaces the nickname, which can be long enough to truncate it.
  const subtitle = age
    ? t('level.agedSubtitle', { age })
    : t(`level.subtitles.${input.source}`, { nickname: vehicle.nickname });

  return (
    <ScreenHeader
      title={t('level.title')}
      subtitle={input.state === 'unavailable' ? vehicle.nickname : subtitle}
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
