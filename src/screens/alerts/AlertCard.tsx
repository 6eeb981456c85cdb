import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import { StatusPill } from '../../components/StatusPill';
import type { AlertEvent } from '../../domain/alertEvent';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useServices } from '../../hooks/useServices';
import { useFormatter } from '../../hooks/useStores';
import { describeAlert } from '../../i18n/describeAlert';
import { spacing } from '../../theme/metrics';
import { LIMITED_FONT_SCALE } from '../../theme/typography';

/** A new event is a button in its severity's colour. An acknowledged one is plain text. */
export function AlertCard({ event }: { event: AlertEvent }): ReactNode {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();
  const { title, body } = describeAlert(event, formatter);
  const time = formatter.formatTime(event.raisedAt);
  const severity = t(`sensors.statuses.${event.severity}`);
  const isNew = !event.acknowledged;
  const labelKey = isNew ? 'alerts.cardLabel.new' : 'alerts.cardLabel.acknowledged';

  return (
    <Card
      accessible
      aria-label={t(labelKey, { title, body, severity, time })}
      accessibilityHint={isNew ? t('alerts.acknowledgeHint') : undefined}
      tone={isNew ? event.severity : 'neutral'}
      onPress={isNew ? () => alerts.acknowledgeAlert(event.vehicleId, event.id) : undefined}
      style={styles.card}
    >
      {!hasLargeText && (
        <IconDisc
          icon={SENSOR_ICONS[event.sensorKind]}
          color={isNew ? event.severity : 'onSurfaceVariant'}
          size={38}
        />
      )}
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.time}
          >
            {time}
          </AppText>
        </View>
        <AppText variant="detail" color="onSurfaceVariant">
          {body}
        </AppText>
        {isNew ? (
          <View style={[styles.status, styles.newStatus]}>
            <StatusPill tone={event.severity} label={severity} />
            <AppText variant="caption" color="onSurfaceVariant" style={styles.statusText}>
              {t('alerts.tapToAcknowledge')}
            </AppText>
          </View>
        ) : (
          <View style={styles.status}>
            <Icon name="check" size={14} />
            <AppText variant="caption" color="onSurfaceVariant" style={styles.statusText}>
              {t('common.pair', { first: severity, second: t('alerts.acknowledged') })}
            </AppText>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.gap },
  content: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // The height of a pill, so that acknowledging a card does not move the ones below it.
    minHeight: 24,
    marginTop: 6,
  },
  newStatus: { flexWrap: 'wrap', justifyContent: 'space-between' },
  statusText: { flexShrink: 1 },
});
