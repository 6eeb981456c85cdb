import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import { subtractDecimal } from '../../domain/decimal';
import { calculateCargoMassKg, CARGO_SHIFT_METERS, getDrawbarZone } from '../../domain/drawbar';
import { calculateMinKg } from '../../domain/rules/drawbarRule';
import { useFormatter } from '../../hooks/useStores';
import type { SensorScreenProps } from '../sensor/SensorScreenProps';
import { CargoAdviceCard } from './CargoAdviceCard';
import { isTailHeavy } from './drawbarText';
import { RecommendedRangeCard } from './RecommendedRangeCard';

export function LoadingAdvice({ vehicle, sensor }: SensorScreenProps<'drawbar'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const loadKg = sensor.value ?? 0;
  const distance = formatter.formatLimit(CARGO_SHIFT_METERS, 'length');

  function formatCargoMass(targetLoadKg: number): string {
    const massKg = calculateCargoMassKg(
      subtractDecimal(loadKg, targetLoadKg),
      vehicle.dimensions.wheelbaseMeters,
    );
    return formatter.formatLimit(massKg, 'mass');
  }

  switch (getDrawbarZone(loadKg, sensor.status)) {
    case 'tooHeavy': {
      const mass = formatCargoMass(sensor.thresholds.maxKg);
      return (
        <CargoAdviceCard
          direction="towardsAxle"
          title={t('drawbar.advice.moveCargo', { mass })}
          message={t('drawbar.advice.towardsAxle', { distance })}
        />
      );
    }
    case 'tooLight': {
      const mass = formatCargoMass(calculateMinKg(sensor.thresholds));
      return isTailHeavy(sensor) ? (
        <CargoAdviceCard
          isDangerous
          direction="forward"
          title={t('drawbar.tailHeavy')}
          message={t('drawbar.advice.tailHeavy', { mass, distance })}
        />
      ) : (
        <CargoAdviceCard
          direction="forward"
          title={t('drawbar.advice.moveCargo', { mass })}
          message={t('drawbar.advice.forward', { distance })}
        />
      );
    }
    case 'nearLimit':
      return (
        <NoticeCard
          tone="warning"
          title={t('drawbar.advice.nearLimit.title')}
          message={t('drawbar.advice.nearLimit.message')}
        />
      );
    case 'noLoad':
      return (
        <NoticeCard
          tone="advisory"
          title={t('drawbar.advice.noLoad.title')}
          message={t('drawbar.advice.noLoad.message')}
          onPress={() => navigation.navigate('DrawbarMeasuring')}
        />
      );
    case 'withinLimit':
      return <RecommendedRangeCard sensor={sensor} />;
  }
}
