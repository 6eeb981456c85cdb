import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import dayjs from 'dayjs';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import type { StoredReading } from '../../database/readingRepository';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { ReadingRow } from './ReadingRow';
import type { SensorScreenProps } from './SensorScreenProps';
import { useReadingPages } from './useReadingPages';

function isSameDay(reading: StoredReading, otherReading: StoredReading | undefined): boolean {
  return (
    otherReading !== undefined && dayjs(reading.recordedAt).isSame(otherReading.recordedAt, 'day')
  );
}

export function ReadingsScreen({ vehicle, sensor }: SensorScreenProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { readings, isComplete, isLoading, loadNextPage, reloadReadings } = useReadingPages(sensor);
  const subtitle = t('common.pair', {
    first: vehicle.nickname,
    second: formatter.formatSensorName(sensor),
  });

  function renderReading({ item, index }: ListRenderItemInfo<StoredReading>): ReactElement {
    const isFirstOfDay = !isSameDay(item, readings[index - 1]);
    return (
      <>
        {isFirstOfDay && <SectionTitle title={formatter.formatDay(item.recordedAt)} />}
        <ReadingRow
          sensor={sensor}
          reading={item}
          isFirstOfDay={isFirstOfDay}
          isLastOfDay={!isSameDay(item, readings[index + 1])}
        />
      </>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('detail.allReadings')} subtitle={subtitle} />}
    >
      {isComplete && readings.length === 0 ? (
        <EmptyState
          icon="format-list-bulleted"
          title={t('detail.readings.emptyTitle')}
          message={t('detail.readings.emptyMessage')}
        />
      ) : (
        <FlashList
          data={readings}
          renderItem={renderReading}
          keyExtractor={({ id }) => String(id)}
          onEndReached={loadNextPage}
          onRefresh={reloadReadings}
          refreshing={isLoading && readings.length === 0}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.gutter } });
