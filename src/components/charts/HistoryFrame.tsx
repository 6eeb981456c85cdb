import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { HistoryPeriod } from '../../domain/history';
import { spacing } from '../../theme/metrics';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { SegmentedControl } from '../SegmentedControl';

const PERIODS: HistoryPeriod[] = ['hour', 'day', 'week'];

interface HistoryFrameProps {
  title?: string;
  period: HistoryPeriod;
  onChangePeriod: (period: HistoryPeriod) => void;
  children: ReactNode;
}

/** The card and period selector around a chart or timeline. */
export function HistoryFrame({
  title,
  period,
  onChangePeriod,
  children,
}: HistoryFrameProps): ReactNode {
  const { t } = useTranslation();
  const options = PERIODS.map((value) => ({ value, label: t(`history.periods.${value}`) }));
  return (
    <Card style={styles.card}>
      <CardHeader title={title ?? t('history.title')}>
        <SegmentedControl
          label={t('history.period')}
          options={options}
          value={period}
          onChange={onChangePeriod}
        />
      </CardHeader>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.gap } });
