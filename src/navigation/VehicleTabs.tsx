import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { useUnacknowledgedAlertCount, useVehicle } from '../hooks/useStores';
import type { RootScreenProps, VehicleTabParamList } from '../routes';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { LevelScreen } from '../screens/level/LevelScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { fontFamilies, textStyles } from '../theme/typography';
import { usePalette } from '../theme/usePalette';

const Tab = createBottomTabNavigator<VehicleTabParamList>();

const TAB_BAR_HEIGHT = 62;
const MAX_BADGE_COUNT = 99;

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} color={focused ? 'primary' : 'onSurfaceVariant'} />
    ),
  };
}

export function VehicleTabs({ route }: RootScreenProps<'VehicleTabs'>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const vehicle = useVehicle(route.params.vehicleId);
  const alertCount = useUnacknowledgedAlertCount(route.params.vehicleId);
  if (!vehicle) return null;

  const alertBadgeOptions: BottomTabNavigationOptions = {
    tabBarBadge: alertCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : alertCount,
    tabBarBadgeStyle: { color: palette.onAlarm, fontFamily: fontFamilies.bold, fontSize: 11 },
    tabBarAccessibilityLabel: t('common.tabs.alertsWithCount', { count: alertCount }),
  };

  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.onSurfaceVariant,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: textStyles.captionStrong,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      <Tab.Screen
        name="Overview"
        options={createTabOptions(t('common.tabs.overview'), 'view-dashboard')}
      >
        {() => <OverviewScreen vehicle={vehicle} />}
      </Tab.Screen>
      <Tab.Screen name="Level" options={createTabOptions(t('common.tabs.level'), 'spirit-level')}>
        {() => <LevelScreen vehicle={vehicle} />}
      </Tab.Screen>
      <Tab.Screen
        name="Alerts"
        options={{
          ...createTabOptions(t('common.tabs.alerts'), 'bell'),
          ...(alertCount > 0 && alertBadgeOptions),
        }}
      >
        {() => <AlertsScreen vehicle={vehicle} />}
      </Tab.Screen>
      <Tab.Screen
        name="VehicleSettings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), 'cog')}
      />
    </Tab.Navigator>
  );
}
