import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { useUnacknowledgedAlertCount } from '../hooks/useStores';
import { createThemedStyles } from '../theme/createThemedStyles';
import { TabButton } from './TabButton';

const MAX_BADGE_COUNT = 99;
const BADGE_HEIGHT = 18;

interface AlertsTabButtonProps extends BottomTabBarButtonProps {
  vehicleId: string;
}

/** Selects its own count, because a changed `tabBarBadge` option renders the whole navigator. */
export function AlertsTabButton({
  vehicleId,
  children,
  ...buttonProps
}: AlertsTabButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useUnacknowledgedAlertCount(vehicleId);
  const label = count > 0 ? t('common.tabs.alertsWithCount', { count }) : t('common.tabs.alerts');
  return (
    <TabButton {...buttonProps} aria-label={label}>
      {children}
      {count > 0 && (
        <AppText
          variant="captionStrong"
          color="onAlarm"
          isCentered
          allowFontScaling={false}
          style={styles.badge}
        >
          {count > MAX_BADGE_COUNT
            ? t('common.tabs.badgeOverflow', { max: MAX_BADGE_COUNT })
            : count}
        </AppText>
      )}
    </TabButton>
  );
}

const useStyles = createThemedStyles((palette) => ({
  badge: {
    position: 'absolute',
    top: 1,
    left: '50%',
    minWidth: BADGE_HEIGHT,
    marginLeft: 4,
    paddingHorizontal: 5,
    lineHeight: BADGE_HEIGHT,
    borderRadius: BADGE_HEIGHT / 2,
    overflow: 'hidden',
    backgroundColor: palette.alarm,
  },
}));
