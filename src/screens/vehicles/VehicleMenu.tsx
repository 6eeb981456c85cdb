import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Menu } from 'react-native-paper';

import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { VEHICLE_ACTIONS, type VehicleActionName } from './vehicleActions';

interface VehicleMenuProps {
  nickname: string;
  onAction: (name: VehicleActionName) => void;
}

export function VehicleMenu({ nickname, onAction }: VehicleMenuProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function selectAction(name: VehicleActionName): void {
    setIsOpen(false);
    onAction(name);
  }

  const button = (
    <IconButton
      icon="dots-vertical"
      size={22}
      accessibilityLabel={t('vehicles.menu', { nickname })}
      onPress={() => setIsOpen(true)}
      style={styles.button}
    />
  );
  if (!isOpen) return button;

  return (
    <Menu
      visible
      anchor={button}
      anchorPosition="bottom"
      // In an edge-to-edge window the anchor's position already includes Android's status bar.
      statusBarHeight={0}
      overlayAccessibilityLabel={t('vehicles.closeMenu')}
      onDismiss={() => setIsOpen(false)}
      contentStyle={styles.menu}
    >
      {VEHICLE_ACTIONS.map(({ name, icon, isDestructive }) => (
        <Menu.Item
          key={name}
          title={t(`vehicles.actions.${name}`)}
          titleStyle={isDestructive && styles.destructiveTitle}
          leadingIcon={({ size }) => (
            <Icon name={icon} size={size} color={isDestructive ? 'critical' : 'onSurfaceVariant'} />
          )}
          onPress={() => selectAction(name)}
        />
      ))}
    </Menu>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    margin: 0,
    borderRadius: radii.round,
  },
  menu: { borderRadius: radii.control, borderWidth: 1, borderColor: palette.outline },
  destructiveTitle: { color: palette.critical },
}));
