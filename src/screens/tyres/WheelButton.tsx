import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';
import { useSensorNavigation } from '../sensor/useSensorNavigation';
import { describeTyre } from './tyreText';
import { WheelReading } from './WheelReading';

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
  const borderColor = palette[isSelected ? TONE_COLORS[tone].graphic : 'outline'];
  return (
    <Card
      role="radio"
      aria-label={describeTyre(tyre, formatter)}
      aria-checked={isSelected}
      tone={tone}
      onPress={selectSensor}
      style={[styles.button, isSelected && styles.selected, { borderColor }]}
    >
      <WheelReading
        tyre={tyre}
        alignment="center"
        variant={isCompact ? 'mediumValue' : 'tileValue'}
        hasLastSeen={tyre.isStale}
      />
    </Card>
  );
}

// The padding gives way to the wider border, so that selecting a wheel moves nothing.
const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: 3,
  },
  selected: { borderWidth: 2, paddingVertical: spacing.sm - 1, paddingHorizontal: 2 },
});
