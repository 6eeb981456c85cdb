import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { PRESSED_OPACITY, radii, spacing } from '../../theme/metrics';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { VEHICLE_ACTIONS, type VehicleActionName } from './vehicleActions';

interface SwipeActionsProps {
  isRevealed: boolean;
  onAction: (name: VehicleActionName) => void;
}

/** The buttons behind a vehicle's card. */
export function SwipeActions({ isRevealed, onAction }: SwipeActionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden={!isRevealed} style={styles.actions}>
      {VEHICLE_ACTIONS.map(({ name, icon, isDestructive }) => {
        const color = isDestructive ? 'onAlarm' : 'onSurface';
        const label = t(`vehicles.actions.${name}`);
        return (
          <Pressable
            key={name}
            role="button"
            aria-label={label}
            disabled={!isRevealed}
            onPress={() => onAction(name)}
            style={({ pressed }) => [
              styles.action,
              isDestructive && styles.destructive,
              pressed && styles.pressed,
            ]}
          >
            <Icon name={icon} size={24} color={color} />
            <AppText variant="labelStrong" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  actions: { flexDirection: 'row', gap: spacing.sm, paddingStart: spacing.sm },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    width: 80,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surfaceVariant,
  },
  destructive: { borderColor: palette.alarm, backgroundColor: palette.alarm },
  pressed: { opacity: PRESSED_OPACITY },
}));
