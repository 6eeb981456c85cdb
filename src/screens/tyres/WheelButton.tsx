import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import type { TextVariant } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import { ReadingValue } from '../sensor/ReadingValue';
import { useSensorNavigation } from '../sensor/useSensorNavigation';
import { describeTyre, describeZone } from './tyreText';

/** Returns the largest size at which `numberText` and its unit fit on one line of a button. */
function getValueVariant(numberText: string, isCompact: boolean): TextVariant {
  if (isCompact) return numberText.length > 4 ? 'smallValue' : 'mediumValue';
  return numberText.length > 3 ? 'mediumValue' : 'tileValue';
}

interface WheelButtonProps {
  tyre: LiveSensor<'tyre'>;
  isSelected: boolean;
  isCompact: boolean;
}

export function WheelButton({ tyre, isSelected, isCompact }: WheelButtonProps): ReactNode {
  const formatter = useFormatter();
  const palette = usePalette();
  const { selectSensor } = useSensorNavigation(tyre);
  const tone = getSensorTone(tyre);
  const colors = TONE_COLORS[tone];
  const borderColor = palette[isSelected ? colors.graphic : 'outline'];
  const variant = getValueVariant(formatter.formatReadingNumber(tyre), isCompact);
  return (
    <Card
      role="radio"
      aria-label={describeTyre(tyre, formatter)}
      aria-checked={isSelected}
      tone={tone}
      onPress={selectSensor}
      style={[styles.button, isSelected && styles.selected, { borderColor }]}
    >
      <ReadingValue sensor={tyre} variant={variant} />
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {formatter.formatPosition(tyre)}
      </AppText>
      <AppText variant="captionStrong" color={colors.status} isCentered>
        {tyre.isStale ? formatter.t('tyres.stale') : describeZone(tyre, formatter)}
      </AppText>
    </Card>
  );
}

// The padding gives way to the wider border, so that selecting a wheel moves nothing.
const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: 3,
  },
  selected: { borderWidth: 2, paddingVertical: spacing.sm - 1, paddingHorizontal: 2 },
});
