import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import * as SplashScreen from 'expo-splash-screen';
import { useTranslation } from 'react-i18next';
import { useStackScreenOptions } from '../hooks/useStackScreenOptions';
import { fontFamilies, useTheme } from '../styles';

const { Navigator, Screen } = createStackNavigator();

const navigationFonts = {
  regular: { fontFamily: fontFamilies.regular },
  medium: { fontFamily: fontFamilies.medium },
  bold: { fontFamily: fontFamilies.semibold },
  heavy: { fontFamily: fontFamilies.bold },
};

function createNavigationTheme({ isDark, colors }) {
  const { primary, background, card, text, border, danger } = colors;
  return {
    dark: isDark,
    colors: { primary, background, card, text, border, notification: danger },
    fonts: navigationFonts,
  };
}

/**
 * A root stack over `routes: [{name, component or getComponent}]`. It starts at the first route, or with
 * `initialRouteNames` as its history.
 */
export function Stack({ routes, initialRouteNames }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const screenOptions = useStackScreenOptions();
  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      initialState={initialRouteNames && { routes: initialRouteNames.map((name) => ({ name })) }}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={SplashScreen.hide}
    >
      <Navigator screenOptions={screenOptions}>
        {routes.map((route) => (
          <Screen key={route.name} {...route} />
        ))}
      </Navigator>
    </NavigationContainer>
  );
}
