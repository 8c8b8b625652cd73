import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui';
import { fontFamilies, useTheme } from '../styles';
import { ReminderRunner } from './ReminderRunner';
import { tabRoutes } from './routes';

const { Navigator, Screen } = createBottomTabNavigator();

const tabBarHeight = 56;

export function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.textMuted,
    // The bar has a fixed height. iOS shows a label enlarged on a long press instead.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {
      fontFamily: fontFamilies.semibold,
      fontSize: 11,
      lineHeight: 15,
      // "Question Bank" needs the item's padding on a 320-point screen.
      maxWidth: '120%',
      marginHorizontal: -5,
      letterSpacing: -0.1,
    },
    tabBarStyle: { height: tabBarHeight + insets.bottom },
  };
  return (
    <>
      <ReminderRunner />
      <Navigator screenOptions={screenOptions}>
        {tabRoutes.map(({ name, component, icon, selectedIcon }) => (
          <Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(`tabs.${name}`),
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? selectedIcon : icon}
                  color={focused ? 'primary' : 'textMuted'}
                />
              ),
            }}
          />
        ))}
      </Navigator>
    </>
  );
}
