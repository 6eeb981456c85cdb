import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import type { MeasuredAngles } from '../../domain/level';
import { calculateCaravanLifts } from '../../domain/levelLifts';
import type { VehicleDimensions } from '../../domain/vehicle';
import { LevelStep } from './LevelStep';

interface CaravanStepsProps {
  angles: MeasuredAngles;
  dimensions: VehicleDimensions;
}

/** The first step stays once it is done, because the caravan must be secured before the second. */
export function CaravanSteps({ angles, dimensions }: CaravanStepsProps): ReactNode {
  const { t } = useTranslation();
  const { lowSide, wheelLiftCm, frontLiftCm } = calculateCaravanLifts(angles, dimensions);
  const hasRoll = angles.roll !== null;

  return (
    <ListGroup>
      {lowSide ? (
        <LevelStep
          stepNumber={1}
          title={t(`level.caravan.wheel.${lowSide}`)}
          description={t('level.caravan.rampAndSecure')}
          distanceCm={wheelLiftCm}
        />
      ) : (
        <LevelStep
          stepNumber={1}
          title={t(hasRoll ? 'level.caravan.wheel.level' : 'level.caravan.wheel.unknown')}
          description={t('level.caravan.secure')}
          isDone={hasRoll}
        />
      )}
      {frontLiftCm === 0 ? (
        <LevelStep
          stepNumber={2}
          title={t('level.caravan.keepFront')}
          description={t('level.caravan.rampLevelsFront')}
        />
      ) : (
        <LevelStep
          stepNumber={2}
          title={t(frontLiftCm > 0 ? 'level.caravan.raiseFront' : 'level.caravan.lowerFront')}
          description={t('level.caravan.windJockeyWheel')}
          distanceCm={Math.abs(frontLiftCm)}
        />
      )}
    </ListGroup>
  );
}
