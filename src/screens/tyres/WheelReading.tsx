import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ValueText } from '../../components/ValueText';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import type { TextVariant } from '../../theme/typography';
import { describeZone } from './tyreText';

export type WheelAlignment = 'left' | 'center' | 'right';

interface WheelReadingProps {
  tyre: LiveSensor<'tyre'>;
  alignment: WheelAlignment;
  variant: TextVariant;
  hasLastSeen: boolean;
}

/** One tyre's pressure and position, and its status in words unless that is normal. */
export const WheelReading = memo(function WheelReading({
  tyre,
  alignment,
  variant,
  hasLastSeen,
}: WheelReadingProps): ReactNode {
  const formatter = useFormatter();
  const tone = getSensorTone(tyre);
  const position = formatter.formatPosition(tyre);
  const zone = describeZone(tyre, formatter).toLowerCase();
  // A centred reading sits in a narrow button.
  const positionWithZone =
    alignment === 'center'
      ? `${position}\n${zone}`
      : formatter.t('common.pair', { first: position, second: zone });
  const captionProps = {
    variant: 'caption',
    color: TONE_COLORS[tone].caption,
    style: { textAlign: alignment },
  } as const;

  return (
    <View style={styles[alignment]}>
      <ValueText
        variant={variant}
        tone={tone}
        number={formatter.formatReadingNumber(tyre)}
        unit={formatter.formatUnit('pressure')}
      />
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
