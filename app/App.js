import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/ui';
import { AuthProvider } from './src/context/AuthContext';
import { PreferencesProvider } from './src/context/PreferencesContext';
import { ServicesContext } from './src/context/ServicesContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RenderErrorScreen } from './src/screens/error/RenderErrorScreen';
import { fontAssets } from './src/styles/fontAssets';

SplashScreen.preventAutoHideAsync();

/** @param {{services: import('./src/context/ServicesContext').Services}} props */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // The providers read storage while the fonts load.
  const canShowText = areFontsLoaded || Boolean(fontError);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <PreferencesProvider>
            <ErrorBoundary FallbackComponent={RenderErrorScreen} onError={SplashScreen.hide}>
              <AuthProvider>{canShowText && <RootNavigator />}</AuthProvider>
            </ErrorBoundary>
            <ToastHost />
          </PreferencesProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
