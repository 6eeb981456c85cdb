import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import { findExceededLimit } from '../../domain/limits';
import type { LiveSensor } from '../../domain/sensor';
import { getQuantity } from '../../domain/sensorRules';
import { useFormatter } from '../../hooks/useStores';

/** Names the limit that a live reading exceeds, if any, and says what to do. */
export function BatteryLimitNotice({ sensor }: { sensor: LiveSensor<'battery'> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const exceededLimit = findExceededLimit(sensor.limits, sensor);
  if (!exceededLimit || sensor.isStale) return null;

  const { field, status, threshold } = exceededLimit;
  const limit = formatter.formatLimit(threshold, getQuantity('battery', field));
  return (
    <NoticeCard
      tone={status}
      title={t(`battery.${field}.belowLimit`, { limit })}
      message={t(`battery.${field}.advice`)}
    />
  );
}
