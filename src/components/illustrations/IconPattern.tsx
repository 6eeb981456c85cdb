import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../Icon';

const ROWS: { opacity: number; icons: IconName[] }[] = [
  { opacity: 0.06, icons: ['tent', 'water', 'propane-tank', 'rv-truck', 'tire'] },
  { opacity: 0.05, icons: ['thermometer', 'pine-tree', 'caravan', 'campfire'] },
  { opacity: 0.035, icons: ['rv-truck', 'tire', 'car-battery', 'pine-tree', 'caravan'] },
  { opacity: 0.02, icons: ['water', 'propane-tank', 'tent', 'thermometer'] },
];

/** The faint icons that fade out below the top of a screen. */
export const IconPattern = memo(function IconPattern(): ReactNode {
  return (
    <View style={styles.pattern}>
      {ROWS.map(({ opacity, icons }, rowIndex) => (
        <View
          key={opacity}
          style={[styles.row, rowIndex % 2 === 1 && styles.offsetRow, { opacity }]}
        >
          {icons.map((icon, columnIndex) => (
            <View
              key={icon}
              style={(rowIndex + columnIndex) % 2 === 0 ? styles.tiltedLeft : styles.tiltedRight}
            >
              <Icon name={icon} size={28} color="onSurface" />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  pattern: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: 76,
    marginHorizontal: -12,
  },
  offsetRow: { justifyContent: 'space-around' },
  tiltedLeft: { transform: [{ rotate: '-10deg' }] },
  tiltedRight: { transform: [{ rotate: '12deg' }] },
});
