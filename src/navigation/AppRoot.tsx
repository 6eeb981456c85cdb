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

import { SnackbarProvider } from '../components/SnackbarProvider';
import { useServices } from '../hooks/useServices';
import { useSessionState, useSetting } from '../hooks/useStores';
import { ErrorBoundary } from '../screens/launch/ErrorBoundary';
import { LaunchFailedScreen } from '../screens/launch/LaunchFailedScreen';
import { SplashScreen } from '../screens/launch/SplashScreen';
import { darkTheme, lightTheme } from '../theme/appTheme';
import { DialogHost } from '../components/DialogHost';
import { GasLeakAnnouncer } from './GasLeakAnnouncer';
import { RootNavigator } from './RootNavigator';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** A failure also ends the loading, because the app is usable in the system font. */
function useIsLoadingFonts(): boolean {
  const { crashReporter } = useServices();
  const [hasLoadedFonts, fontError] = useFonts(FONTS);

  useEffect(() => {
    if (fontError) crashReporter.reportError(fontError, 'fonts.load');
  }, [crashReporter, fontError]);

  return !hasLoadedFonts && !fontError;
}

/** Applies the owner's theme, and shows the screens once the launch has finished. */
export function AppRoot(): ReactNode {
  const { crashReporter } = useServices();
  const launchStatus = useSessionState('launchStatus');
  const isLoading = useIsLoadingFonts() || launchStatus === 'loading';
  const themeSetting = useSetting('theme');
  const systemScheme = useColorScheme();
  // The native splash screen follows the system's scheme, and `SplashScreen` must match it.
  const isLight =
    (isLoading || themeSetting === 'system' ? systemScheme : themeSetting) === 'light';

  function renderScreens(): ReactNode {
    if (isLoading) return <SplashScreen />;
    return launchStatus === 'failed' ? <LaunchFailedScreen /> : <RootNavigator />;
  }

  return (
    <PaperProvider theme={isLight ? lightTheme : darkTheme}>
      <StatusBar style={isLight ? 'dark' : 'light'} />
      <GasLeakAnnouncer />
      <ErrorBoundary crashReporter={crashReporter}>
        <SnackbarProvider>
          <DialogHost>{renderScreens()}</DialogHost>
        </SnackbarProvider>
      </ErrorBoundary>
    </PaperProvider>
  );
}
