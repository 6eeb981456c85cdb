import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { VehicleTopView } from '../../components/illustrations/VehicleTopView';
import type { VehicleType } from '../../domain/vehicle';
import { createThemedStyles } from '../../theme/createThemedStyles';

const WHEEL_COLOR = 'onSurfaceVariant';

const WHEELS = {
  caravan: { L: WHEEL_COLOR, R: WHEEL_COLOR },
  motorhome: { FL: WHEEL_COLOR, FR: WHEEL_COLOR, RL: WHEEL_COLOR, RR: WHEEL_COLOR },
} as const;

/** The vehicle from above, with a phone on its floor that points to the front. */
export function PhonePlacement({ vehicleType }: { vehicleType: VehicleType }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <VehicleTopView type={vehicleType} height={224} {...WHEELS[vehicleType]} />
      <View style={styles.phone}>
        <View style={styles.earpiece} />
        <Icon name="arrow-up-bold" size={32} color="secondary" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  illustration: { alignItems: 'center' },
  phone: {
    position: 'absolute',
    top: 79,
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 110,
    borderRadius: 12,
    borderWidth: 3,
    borderColor: palette.secondary,
    backgroundColor: palette.background,
  },
  earpiece: {
    position: 'absolute',
    top: 5,
    width: 16,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.secondary,
  },
}));
