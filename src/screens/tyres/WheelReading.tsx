import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import { ReadingValue } from '../sensor/ReadingValue';
import { describeZone } from './tyreText';
import type { WheelAlignment } from './WheelLayout';

interface WheelReadingProps {
  tyre: LiveSensor<'tyre'>;
  alignment: WheelAlignment;
  hasLastSeen: boolean;
}

/** One tyre on the tile: its pressure and position, and its status in words unless that is normal. */
export const WheelReading = memo(function WheelReading({
  tyre,
  alignment,
  hasLastSeen,
}: WheelReadingProps): ReactNode {
  const formatter = useFormatter();
  const position = formatter.formatPosition(tyre);
  const positionWithZone = formatter.t('common.pair', {
    first: position,
    second: describeZone(tyre, formatter).toLowerCase(),
  });
  const captionProps = {
    variant: 'caption',
    color: TONE_COLORS[getSensorTone(tyre)].caption,
    style: { textAlign: alignment },
  } as const;

  return (
    <View style={styles[alignment]}>
      <ReadingValue sensor={tyre} variant="mediumValue" />
      <AppText {...captionProps}>
        {tyre.isStale || tyre.status === 'normal' ? position : positionWithZone}
      </AppText>
      {hasLastSeen && (
        <AppText {...captionProps}>{formatter.formatLastSeen(tyre.lastSeen)}</AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  left: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  right: { alignItems: 'flex-end' },
});
