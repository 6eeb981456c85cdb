import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { useVehicle } from '../hooks/useStores';
import type { RootScreenProps, VehicleTabParamList } from '../routes';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { LevelScreen } from '../screens/level/LevelScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { textStyles } from '../theme/typography';
import { usePalette } from '../theme/usePalette';
import { AlertsTabButton } from './AlertsTabButton';
import { TabButton } from './TabButton';

const Tab = createBottomTabNavigator<VehicleTabParamList>();

const TAB_BAR_HEIGHT = 62;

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
  if (!vehicle) return null;

  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarButton: (props) => <TabButton {...props} />,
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
          tabBarButton: (props) => <AlertsTabButton {...props} vehicleId={vehicle.id} />,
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
