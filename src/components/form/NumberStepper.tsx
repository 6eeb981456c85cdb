import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDecimal } from '../../domain/decimal';
import { clampToRange, getDisplayRange } from '../../domain/numberField';
import { convertFromBaseUnit, convertToBaseUnit, type Unit } from '../../domain/units';
import type { NumberFieldControl } from '../../hooks/useNumberForm';
import { useFormatter } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { fontFamilies } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { FieldError } from './FieldError';
import { getNumberInputProps } from './getNumberInputProps';
import { TextField } from './TextField';

const FRACTIONAL_STEPS: Partial<Record<Unit, number>> = { bar: 0.1, V: 0.1, m: 0.05 };

interface NumberStepperProps {
  label: string;
  control: NumberFieldControl;
}

/** Sets one number by buttons, slider or keyboard. */
export function NumberStepper({ label, control }: NumberStepperProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const palette = usePalette();
  const styles = useStyles();
  const { field } = control;
  const unit = formatter.getUnit(field.quantity);
  const range = getDisplayRange(field, unit);
  const step = FRACTIONAL_STEPS[unit] ?? 1;
  const displayValue = convertFromBaseUnit(control.value ?? field.min, unit);

  function setDisplayValue(value: number): void {
    control.setValue(convertToBaseUnit(clampToRange(value, range), unit));
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <RoundButton
          icon="minus"
          label={t('editor.decrease', { label })}
          isDisabled={displayValue <= range.min}
          onPress={() => setDisplayValue(addDecimal(displayValue, -step))}
        />
        <TextField
          {...getNumberInputProps(control)}
          label={label}
          hasError={control.error !== null}
          suffix={formatter.formatUnit(field.quantity)}
          maxFontSizeMultiplier={1}
          style={styles.input}
          contentStyle={styles.inputText}
        />
        <RoundButton
          icon="plus"
          label={t('editor.increase', { label })}
          isDisabled={displayValue >= range.max}
          onPress={() => setDisplayValue(addDecimal(displayValue, step))}
        />
      </View>
      <FieldError message={control.error} />
      <View>
        <Slider
          accessibilityLabel={t('editor.slider', { label })}
          minimumValue={range.min}
          maximumValue={range.max}
          value={displayValue}
          onValueChange={(value) => setDisplayValue(Math.round(value / step) * step)}
          tapToSeek
          minimumTrackTintColor={palette.secondary}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.secondary}
          style={styles.slider}
        />
        <View aria-hidden style={styles.row}>
          {[range.min, range.max].map((bound) => (
            <AppText key={bound} variant="caption" color="onSurfaceVariant">
              {formatter.formatLimit(convertToBaseUnit(bound, unit), field.quantity)}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  input: { width: 152, height: 64, fontSize: 36, backgroundColor: palette.background },
  inputText: { fontFamily: fontFamilies.bold, letterSpacing: -1, textAlign: 'center' },
  slider: { height: TOUCH_TARGET_SIZE },
}));
