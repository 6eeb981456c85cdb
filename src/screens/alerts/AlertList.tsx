import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoticeCard } from '../../components/NoticeCard';
import { SectionTitle } from '../../components/SectionTitle';
import type { AlertEvent } from '../../domain/alertEvent';
import { useAlertSelection, useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { AlertCard } from './AlertCard';
import { NotificationsOffNotice } from './NotificationsOffNotice';
import { useAlertHistory } from './useAlertHistory';

/** A vehicle's alert events, newest first, under a heading for each day. */
export function AlertList({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const events = useAlertSelection(vehicleId, (allEvents) => allEvents);
  const { hasLoadFailed, loadHistory } = useAlertHistory(vehicleId);
  const listRef = useRef<FlashListRef<AlertEvent>>(null);
  useScrollToTop(listRef);

  function renderEvent({ item, index }: ListRenderItemInfo<AlertEvent>): ReactElement {
    const newerEvent = events[index - 1];
    const isFirstOfDay = !newerEvent || !dayjs(item.raisedAt).isSame(newerEvent.raisedAt, 'day');
    return (
      <View style={styles.item}>
        {isFirstOfDay && <SectionTitle title={formatter.formatDay(item.raisedAt)} />}
        <AlertCard event={item} />
      </View>
    );
  }

  const notices = (
    <View style={styles.notices}>
      <NotificationsOffNotice />
      {hasLoadFailed && (
        <NoticeCard
          tone="warning"
          icon="history"
          title={t('alerts.historyFailed.title')}
          message={t('alerts.historyFailed.message')}
          onPress={loadHistory}
        />
      )}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={events}
      renderItem={renderEvent}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={notices}
      // Keeping the position would insert a new event above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  notices: { gap: spacing.gap, paddingBottom: spacing.xs },
  item: { paddingBottom: spacing.gap },
});
