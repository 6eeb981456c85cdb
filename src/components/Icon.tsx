import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';

import type { ColorName } from '../theme/palettes';
import { usePalette } from '../theme/usePalette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the meaning for screen readers. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'onSurfaceVariant',
}: IconProps): ReactNode {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[color]} />;
});
