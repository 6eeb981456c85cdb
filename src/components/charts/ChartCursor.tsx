import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import type { HistoryBucket } from '../../domain/history';
import { useFormatter } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { findBucketAtX, PLOT_INSETS, type Plot } from './plotGeometry';

interface ChartCursorProps {
  plot: Plot;
  buckets: HistoryBucket[];
  /** Returns the values of a bucket as text. */
  formatBucket: (bucket: HistoryBucket) => string;
}

/** Covers a chart, and shows the time and value under the finger. */
export function ChartCursor({ plot, buckets, formatBucket }: ChartCursorProps): ReactNode {
  const formatter = useFormatter();
  const styles = useStyles();
  const [touchX, setTouchX] = useState<number | null>(null);
  const touchedBucket = touchX === null ? undefined : findBucketAtX(buckets, plot, touchX);

  const moveCursor = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchX(nativeEvent.locationX);
  const hideCursor = (): void => setTouchX(null);

  function renderCursor(bucket: HistoryBucket): ReactNode {
    const { endAt, max } = bucket;
    const x = plot.getX(endAt);
    const isInLeftHalf = x < (plot.left + plot.right) / 2;
    const labelPosition = isInLeftHalf
      ? { left: x }
      : { right: plot.right + PLOT_INSETS.right - x };
    return (
      <>
        <View style={[styles.line, { left: x }]} />
        <View style={[styles.dot, { left: x, top: plot.getY(max) }]} />
        <View style={[styles.label, labelPosition]}>
          <AppText variant="labelStrong" allowFontScaling={false}>
            {formatBucket(bucket)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" allowFontScaling={false}>
            {formatter.formatTimestamp(endAt)}
          </AppText>
        </View>
      </>
    );
  }

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={moveCursor}
      onResponderMove={moveCursor}
      onResponderRelease={hideCursor}
      onResponderTerminate={hideCursor}
      style={styles.overlay}
    >
      {touchedBucket && renderCursor(touchedBucket)}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // Only this view receives touches, so that locationX is always relative to it.
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
  line: {
    position: 'absolute',
    top: 0,
    bottom: PLOT_INSETS.bottom,
    width: 1,
    backgroundColor: palette.onSurfaceVariant,
  },
  dot: {
    position: 'absolute',
    width: 9,
    height: 9,
    margin: -4,
    borderRadius: 5,
    backgroundColor: palette.onSurface,
  },
  label: {
    position: 'absolute',
    top: 0,
    marginHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.background,
  },
}));
