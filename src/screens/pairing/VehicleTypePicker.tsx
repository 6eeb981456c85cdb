import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { VehicleSideView } from '../../components/illustrations/VehicleSideView';
import type { VehicleType } from '../../domain/vehicle';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';

export const VEHICLE_TYPES: VehicleType[] = ['motorhome', 'caravan'];

/** Fits the illustration, and the longer label with its check mark at a font scale of 1. */
const MIN_OPTION_WIDTH = 136;

interface VehicleTypePickerProps {
  selectedType: VehicleType | null;
  hasError: boolean;
  isDisabled: boolean;
  onSelect: (type: VehicleType) => void;
}

export function VehicleTypePicker({
  selectedType,
  hasError,
  isDisabled,
  onSelect,
}: VehicleTypePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;

  function selectType(type: VehicleType): void {
    if (!isDisabled) onSelect(type);
  }

  return (
    <View role="radiogroup" aria-label={t('pairing.type.label')} style={styles.options}>
      {VEHICLE_TYPES.map((type) => {
        const isSelected = type === selectedType;
        const label = t(`vehicles.types.${type}`);
        return (
          <Card
            key={type}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            aria-disabled={isDisabled}
            onPress={() => selectType(type)}
            style={[
              styles.option,
              { flexBasis },
              isSelected && styles.selected,
              hasError && styles.invalid,
            ]}
          >
            <VehicleSideView
              type={type}
              width={120}
              stripeColor={isSelected ? 'secondary' : 'onSurfaceVariant'}
            />
            <View style={styles.label}>
              {isSelected && <Icon name="check-circle" size={18} color="secondary" />}
              <AppText variant="bodyStrong">{label}</AppText>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 0,
  },
  // The padding makes up for the wider border, so that the content does not move.
  selected: { borderWidth: 2, borderColor: palette.secondary, paddingVertical: spacing.card - 1 },
  invalid: { borderColor: palette.critical },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
