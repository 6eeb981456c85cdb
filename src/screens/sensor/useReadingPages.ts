import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoredReading } from '../../database/readingRepository';
import type { SensorIdentity } from '../../domain/sensor';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';

const PAGE_ROW_COUNT = 200;

interface ReadingPages {
  /** Newest first. */
  readings: StoredReading[];
  isComplete: boolean;
  isLoading: boolean;
  loadNextPage: () => void;
  reloadReadings: () => void;
}

export function useReadingPages(sensor: SensorIdentity): ReadingPages {
  const { t } = useTranslation();
  const { history } = useServices();
  const [readings, setReadings] = useState<StoredReading[]>([]);
  const [isComplete, setIsComplete] = useState(false);

  async function appendPage(loadedReadings: StoredReading[]): Promise<void> {
    const page = await history.listReadingPage(sensor, PAGE_ROW_COUNT, loadedReadings.at(-1));
    setReadings([...loadedReadings, ...page]);
    setIsComplete(page.length < PAGE_ROW_COUNT);
  }

  const load = useAsyncAction('readings.load', appendPage, t('detail.readings.loadFailed'));
  const loadFirstPage = useEffectEvent(() => load.run([]));
  useEffect(() => loadFirstPage(), []);

  return {
    readings,
    isComplete,
    isLoading: load.isPending,
    reloadReadings: () => load.run([]),
    loadNextPage() {
      if (!isComplete && readings.length > 0) load.run(readings);
    },
  };
}
