import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { StateTimeline } from '../../components/charts/StateTimeline';
import { Icon, type IconName } from '../../components/Icon';
import { StatusPill } from '../../components/StatusPill';
import type { StateInterval, TimeSpan } from '../../domain/history';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { PRESSED_OPACITY, spacing } from '../../theme/metrics';
import { useSensorNavigation } from '../sensor/useSensorNavigation';
import { getOpeningsTone } from './getOpeningsTone';
import { describeStateDuration } from './openingsText';

const TIMELINE_HEIGHT = 16;
const SELECTION_BAR_WIDTH = 3;

function getOpeningIcon({ id, state }: LiveSensor<'opening'>): IconName {
  if (id.includes('window')) {
    return state === 'open' ? 'window-open-variant' : 'window-closed-variant';
  }
  return state === 'open' ? 'door-open' : 'door-closed';
}

interface OpeningRowProps {
  opening: LiveSensor<'opening'>;
  intervals: StateInterval[];
  /** Undefined while there is no history to draw. */
  span: TimeSpan | undefined;
  isSelected: boolean;
}

export function OpeningRow({ opening, intervals, span, isSelected }: OpeningRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const { selectSensor } = useSensorNavigation(opening);
  const name = formatter.formatSensorName(opening);
  const stateLabel = t(opening.state === 'open' ? 'sensors.states.open' : 'sensors.states.closed');
  const duration = describeStateDuration(opening, intervals, formatter);
  const description = opening.enabled
    ? duration
    : t('common.pair', { first: duration, second: t('detail.alertsOff') });

  return (
    <Pressable
      role="radio"
      aria-label={[name, stateLabel.toLowerCase(), description].join(', ')}
      aria-checked={isSelected}
      onPress={selectSensor}
      style={({ pressed }) => [
        styles.row,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.header}>
        <Icon name={getOpeningIcon(opening)} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="bodyMedium" style={styles.name}>
              {name}
            </AppText>
            <StatusPill tone={getOpeningsTone([opening])} label={stateLabel} />
          </View>
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        </View>
      </View>
      <View style={styles.timeline}>
        {span && (
          <StateTimeline
            kind="opening"
            intervals={intervals}
            span={span}
            height={TIMELINE_HEIGHT}
          />
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // The row spans its card, and its padding lines the timeline up with the axis.
  row: {
    gap: spacing.sm,
    marginHorizontal: -spacing.card,
    paddingVertical: 10,
    paddingLeft: spacing.card - SELECTION_BAR_WIDTH,
    paddingRight: spacing.card,
    borderLeftWidth: SELECTION_BAR_WIDTH,
    borderColor: 'transparent',
  },
  selected: { borderColor: palette.secondary, backgroundColor: palette.background },
  pressed: { opacity: PRESSED_OPACITY },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { maxWidth: '100%' },
  timeline: { height: TIMELINE_HEIGHT },
}));
