import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import type { ReactNode } from 'react';

import { PRESSED_OPACITY } from '../theme/metrics';

/** The navigator's own button shows no pressed state on iOS. */
export function TabButton(props: BottomTabBarButtonProps): ReactNode {
  return <PlatformPressable {...props} pressOpacity={PRESSED_OPACITY} />;
}
