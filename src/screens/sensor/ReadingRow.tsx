import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { StatusPill } from '../../components/StatusPill';
import { findExceededLimit } from '../../domain/limits';
import type { Reading } from '../../domain/reading';
import { evaluateStatus, type Sensor } from '../../domain/sensor';
import { isMoreSevere } from '../../domain/status';
import { useFormatter } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { TONE_COLORS } from '../../theme/tones';

interface ReadingRowProps {
  sensor: Sensor;
  reading: Reading;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** One stored reading, judged by the sensor's current limits. A day's rows form one card. */
export function ReadingRow({
  sensor,
  reading,
  isFirstOfDay,
  isLastOfDay,
}: ReadingRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const status = evaluateStatus(sensor, reading, false);
  const colors = TONE_COLORS[status];
  const isCausedByValue2 = findExceededLimit(sensor.limits, reading)?.field === 'value2';
  const numericReading = { ...sensor, ...reading };

  return (
    <View accessible style={[styles.row, isFirstOfDay && styles.first, isLastOfDay && styles.last]}>
      <AppText color="onSurfaceVariant" style={styles.time}>
        {formatter.formatTimeWithSeconds(reading.recordedAt)}
      </AppText>
      {isMoreSevere(status, 'advisory') && (
        <StatusPill tone={status} label={t(`sensors.statuses.${status}`)} />
      )}
      <View style={styles.values}>
        {reading.value2 !== null && (
          <AppText
            color={isCausedByValue2 ? colors.caption : 'onSurfaceVariant'}
            style={styles.value}
          >
            {formatter.formatReading(numericReading, 'value2')}
          </AppText>
        )}
        <AppText
          variant="bodyStrong"
          color={isCausedByValue2 ? 'onSurface' : colors.value}
          style={styles.value}
        >
          {reading.state
            ? t(`sensors.states.${reading.state}`)
            : formatter.formatReading(numericReading)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.gap,
    minHeight: 48,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.gap,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  time: { flexGrow: 1, fontVariant: ['tabular-nums'] },
  values: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  value: { fontVariant: ['tabular-nums'] },
}));
