import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui';
import { fontFamilies, useFontScale, useTheme } from '../styles';
import { ReminderRunner } from './ReminderRunner';
import { tabRoutes } from './routes';

const { Navigator, Screen } = createBottomTabNavigator();

const iconAreaHeight = 41;
const label = { fontSize: 11, lineHeight: 15 };
/** The widths that the longest label and the longest short label need at normal text size. */
const labelWidths = { full: 80, short: 48 };

export function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabWidth = useWindowDimensions().width / tabRoutes.length;
  const labelScale = Math.min(useFontScale(), tabWidth / labelWidths.short);
  const hasShortLabels = labelWidths.full * labelScale > tabWidth;
  const getLabel = (name) =>
    t(hasShortLabels ? [`shortTabs.${name}`, `tabs.${name}`] : `tabs.${name}`);
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.textMuted,
    // The bar's height must be a number, so the labels are scaled here to match it.
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {
      fontFamily: fontFamilies.semibold,
      fontSize: label.fontSize * labelScale,
      lineHeight: label.lineHeight * labelScale,
      // "Question Bank" needs the item's padding on a 320-point screen.
      maxWidth: '120%',
      marginHorizontal: -5,
      letterSpacing: -0.1,
    },
    tabBarStyle: { height: iconAreaHeight + label.lineHeight * labelScale + insets.bottom },
  };
  return (
    <>
      <ReminderRunner />
      <Navigator screenOptions={screenOptions}>
        {tabRoutes.map(({ name, getComponent, icon, selectedIcon }) => (
          <Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{
              title: getLabel(name),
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
