import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HistoryFrame } from '../../components/charts/HistoryFrame';
import { HistoryPlaceholder } from '../../components/charts/HistoryPlaceholder';
import { StateTimelineLegend } from '../../components/charts/StateTimeline';
import { TimeAxis } from '../../components/charts/TimeAxis';
import type { HistoryPeriod } from '../../domain/history';
import type { LiveSensor } from '../../domain/sensor';
import { useStateHistory } from '../../hooks/useStateHistory';
import { spacing } from '../../theme/metrics';
import { OpeningRow } from './OpeningRow';

interface OpeningsActivityCardProps {
  openings: LiveSensor<'opening'>[];
  selectedId: string;
}

/** Each opening with its timeline. The live states show even when the history fails to load. */
export function OpeningsActivityCard({
  openings,
  selectedId,
}: OpeningsActivityCardProps): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<HistoryPeriod>('day');
  const result = useStateHistory(openings, period);
  const history = result.status === 'ready' ? result : undefined;

  return (
    <HistoryFrame title={t('openings.activity')} period={period} onChangePeriod={setPeriod}>
      <View role="radiogroup" aria-label={t('openings.title')}>
        {openings.map((opening) => (
          <OpeningRow
            key={opening.id}
            opening={opening}
            intervals={history?.data.get(opening.id) ?? []}
            span={history?.span}
            isSelected={opening.id === selectedId}
          />
        ))}
        <View style={styles.axis}>
          {history && <TimeAxis span={history.span} period={history.period} />}
        </View>
      </View>
      {result.status === 'failed' ? (
        <HistoryPlaceholder reason="failed" />
      ) : (
        <StateTimelineLegend kind="opening" />
      )}
    </HistoryFrame>
  );
}

const styles = StyleSheet.create({ axis: { marginTop: spacing.xs } });
