import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import { AppSwitch } from './AppSwitch';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: ColorName;
  isOn: boolean;
  onColor?: ColorName;
  /** Shows a lock, and ignores presses. */
  isLocked?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch for screen readers, and toggles on a press. */
export function SwitchRow({
  isOn,
  onColor,
  isLocked,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      isDisabled={isLocked}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.control}>
          {isLocked && <Icon name="lock" size={16} />}
          <AppSwitch value={isOn} onColor={onColor} style={isLocked && styles.locked} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, pointerEvents: 'none' },
  // A disabled Switch turns grey, which reads as off.
  locked: { opacity: 0.55 },
});
