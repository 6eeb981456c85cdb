import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppSwitch } from '../../src/components/AppSwitch';
import { AppText } from '../../src/components/AppText';
import { roundDecimal } from '../../src/domain/decimal';
import type { Range } from '../../src/domain/numberField';
import type { Quantity } from '../../src/domain/units';
import { useFormatter } from '../../src/hooks/useStores';
import { TOUCH_TARGET_SIZE } from '../../src/theme/metrics';
import { usePalette } from '../../src/theme/usePalette';

/** Narrower than the valid range of a frame, so that a slider can stop on each side of a limit. */
const SLIDER_RANGES: Partial<Record<Quantity, Range & { step: number }>> = {
  percent: { min: 0, max: 100, step: 1 },
  mass: { min: -20, max: 160, step: 1 },
  pressure: { min: 0, max: 7, step: 0.1 },
  temperature: { min: -10, max: 45, step: 0.5 },
  voltage: { min: 10, max: 15, step: 0.1 },
  angle: { min: -6, max: 6, step: 0.1 },
};

interface SliderControlProps {
  name: string;
  quantity: Quantity;
  value: number;
  onChange: (value: number) => void;
}

export function SliderControl({ name, quantity, value, onChange }: SliderControlProps): ReactNode {
  const palette = usePalette();
  const valueText = useFormatter().formatLimit(roundDecimal(value, 1), quantity);
  const range = SLIDER_RANGES[quantity];
  if (!range) throw new RangeError(`SLIDER_RANGES has no quantity ${quantity}`);

  return (
    <View style={styles.control}>
      <Slider
        accessibilityLabel={`Simulate ${name}`}
        aria-valuetext={valueText}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        value={value}
        onValueChange={(sliderValue) => onChange(roundDecimal(sliderValue, 1))}
        tapToSeek
        minimumTrackTintColor={palette.secondary}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.secondary}
        style={styles.slider}
      />
      <AppText variant="labelStrong" style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

interface SwitchControlProps {
  name: string;
  isOn: boolean;
  valueText?: string;
  onChange: (isOn: boolean) => void;
}

export function SwitchControl({ name, isOn, valueText, onChange }: SwitchControlProps): ReactNode {
  return (
    <View style={styles.control}>
      <AppSwitch aria-label={`Simulate ${name}`} value={isOn} onValueChange={onChange} />
      <AppText variant="labelStrong" style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET_SIZE,
  },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
  value: { minWidth: 60, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
