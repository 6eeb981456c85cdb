import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import { getLevelStatus, type MeasuredAngles } from '../../domain/level';
import { isTooSteep } from '../../domain/levelLifts';
import type { Vehicle } from '../../domain/vehicle';
import { CaravanSteps } from './CaravanSteps';
import { MotorhomeLiftsCard } from './MotorhomeLiftsCard';

interface LevelAdviceProps {
  vehicle: Vehicle;
  angles: MeasuredAngles;
}

export function LevelAdvice({ vehicle, angles }: LevelAdviceProps): ReactNode {
  const { t } = useTranslation();
  const status = getLevelStatus(angles);

  if (status === 'level') {
    return (
      <NoticeCard
        tone="normal"
        title={t('level.done.title', { nickname: vehicle.nickname })}
        message={t(`level.done.${vehicle.type}`)}
      />
    );
  }
  if (status === 'unknown') {
    return (
      <NoticeCard
        tone="neutral"
        title={t('level.noRoll.title')}
        message={t('level.noRoll.message')}
      />
    );
  }
  if (isTooSteep(angles)) {
    return (
      <NoticeCard
        tone="warning"
        title={t('level.tooSteep.title')}
        message={t('level.tooSteep.message')}
      />
    );
  }
  return vehicle.type === 'caravan' ? (
    <CaravanSteps angles={angles} dimensions={vehicle.dimensions} />
  ) : (
    <MotorhomeLiftsCard angles={angles} dimensions={vehicle.dimensions} />
  );
}
