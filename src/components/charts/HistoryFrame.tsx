import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { HistoryPeriod } from '../../domain/history';
import { spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { IconDisc } from '../IconDisc';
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

/** Takes the place of a chart or timeline that has nothing to draw. */
export function HistoryPlaceholder({
  reason,
}: {
  reason: 'loading' | 'failed' | 'empty';
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.placeholder}>
      {reason === 'loading' ? (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.secondary} />
      ) : (
        <>
          <IconDisc
            icon={reason === 'empty' ? 'chart-timeline-variant' : 'database-alert'}
            color="onSurfaceVariant"
            size={48}
          />
          <AppText variant="bodyStrong" isCentered>
            {t(`history.${reason}.title`)}
          </AppText>
          <AppText variant="detail" color="onSurfaceVariant" isCentered>
            {t(`history.${reason}.message`)}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  placeholder: {
    minHeight: 208,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
