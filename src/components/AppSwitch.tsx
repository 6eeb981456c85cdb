import type { ReactNode } from 'react';
import { Switch, type SwitchProps } from 'react-native-paper';

import type { ColorName } from '../theme/palettes';
import { usePalette } from '../theme/usePalette';

interface AppSwitchProps extends SwitchProps {
  onColor?: ColorName;
}

export function AppSwitch({ onColor = 'secondary', ...switchProps }: AppSwitchProps): ReactNode {
  const palette = usePalette();
  return (
    <Switch
      color={palette.switchThumb}
      thumbColor={palette.switchThumb}
      trackColor={{ true: palette[onColor], false: palette.outline }}
      ios_backgroundColor={palette.outline}
      {...switchProps}
    />
  );
}
