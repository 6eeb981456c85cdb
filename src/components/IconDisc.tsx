import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../theme/metrics';
import { createTint, type ColorName } from '../theme/palettes';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  color: ColorName;
  size?: number;
}

export const IconDisc = memo(function IconDisc({
  icon,
  color,
  size = 30,
}: IconDiscProps): ReactNode {
  const backgroundColor = createTint(usePalette()[color]);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
