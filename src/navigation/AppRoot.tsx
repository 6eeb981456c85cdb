import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';

import { SnackbarProvider } from '../components/SnackbarProvider';
import { useServices } from '../hooks/useServices';
import { useSetting } from '../hooks/useStores';
import { ErrorBoundary } from '../screens/launch/ErrorBoundary';
import { LaunchFailedScreen } from '../screens/launch/LaunchFailedScreen';
import { SplashScreen } from '../screens/launch/SplashScreen';
import { darkTheme, lightTheme } from '../theme/appTheme';
import { RootNavigator } from './RootNavigator';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

function LaunchSwitch(): ReactNode {
  const { stores, crashReporter } = useServices();
  const launchStatus = useStore(stores.session, (state) => state.launchStatus);
  const [hasLoadedFonts, fontError] = useFonts(FONTS);

  // Without its fonts the app is still usable in the system font.
  useEffect(() => {
    if (fontError) crashReporter.reportError(fontError, 'fonts.load');
  }, [crashReporter, fontError]);

  if (launchStatus === 'loading' || (!hasLoadedFonts && !fontError)) return <SplashScreen />;
  return launchStatus === 'failed' ? <LaunchFailedScreen /> : <RootNavigator />;
}

/** Applies the owner's theme, and shows the screens once the launch has finished. */
export function AppRoot(): ReactNode {
  const { crashReporter } = useServices();
  const themeSetting = useSetting('theme');
  const systemScheme = useColorScheme();
  const isLight = (themeSetting === 'system' ? systemScheme : themeSetting) === 'light';

  return (
    <PaperProvider theme={isLight ? lightTheme : darkTheme}>
      <StatusBar style={isLight ? 'dark' : 'light'} />
      <ErrorBoundary crashReporter={crashReporter}>
        <SnackbarProvider>
          <LaunchSwitch />
        </SnackbarProvider>
      </ErrorBoundary>
    </PaperProvider>
  );
}
