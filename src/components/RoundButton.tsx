import type { ReactNode } from 'react';
import { IconButton } from 'react-native-paper';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import type { IconName } from './Icon';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function RoundButton({ icon, label, onPress, isDisabled }: RoundButtonProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <IconButton
      icon={icon}
      size={22}
      iconColor={palette.onSurface}
      containerColor={palette.surface}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    margin: 0,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}));
