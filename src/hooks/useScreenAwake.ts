import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from './useServices';

/** Keeps the screen on while the calling screen is focused. */
export function useScreenAwake(): void {
  const { deviceControls } = useServices();
  useFocusEffect(useCallback(() => deviceControls.keepScreenAwake(), [deviceControls]));
}
