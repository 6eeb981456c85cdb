import { useTheme } from 'react-native-paper';

import type { AppTheme } from './appTheme';
import type { Palette } from './palettes';

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
