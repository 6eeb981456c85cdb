import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { NumberFieldControl } from '../../hooks/useNumberForm';
import { useFormatter } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { FieldError } from './FieldError';
import { getNumberInputProps } from './getNumberInputProps';
import { TextField } from './TextField';

interface NumberFieldRowProps {
  label: string;
  description: string;
  control: NumberFieldControl;
  style?: StyleProp<ViewStyle>;
}

/** A label and description beside a compact number field, or above it with large text. */
export function NumberFieldRow({
  label,
  description,
  control,
  style,
}: NumberFieldRowProps): ReactNode {
  const formatter = useFormatter();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.container, style]}>
      <View style={styles.row}>
        <View style={[styles.text, hasLargeText && styles.fullWidth]}>
          <AppText variant="bodyMedium">{label}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        </View>
        <TextField
          {...getNumberInputProps(control)}
          label={label}
          hasError={control.error !== null}
          suffix={formatter.formatUnit(control.field.quantity)}
          style={styles.input}
        />
      </View>
      <FieldError message={control.error} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.gap },
  text: { flexGrow: 1, flexBasis: 0, gap: 2 },
  fullWidth: { flexBasis: '100%' },
  input: { width: 112, height: 46, backgroundColor: palette.background },
}));
