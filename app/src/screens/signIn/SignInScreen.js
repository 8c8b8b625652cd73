import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignInHero } from '../../components/signIn/SignInHero';
import { Button, IconCircle, ListRow } from '../../components/ui';
import { usePreferences } from '../../context/PreferencesContext';
import { useOpenHostedPage } from '../../hooks/useOpenHostedPage';
import { useSignIn } from '../../hooks/useSignIn';
import { languageNames } from '../../locales/i18n';
import { createThemedStyles, spacing } from '../../styles';

const features = [
  { name: 'plan', icon: 'calendar-check-outline', tone: 'primary' },
  { name: 'classes', icon: 'access-point', tone: 'danger' },
  { name: 'drills', icon: 'bullseye-arrow', tone: 'success' },
];

export function SignInScreen() {
  const styles = useStyles();
  const { t } = useTranslation('signIn');
  const insets = useSafeAreaInsets();
  const { language, setLanguage } = usePreferences();
  const { signIn, isSigningIn } = useSignIn();
  const openHostedPage = useOpenHostedPage();
  const otherLanguage = language === 'en' ? 'zh' : 'en';
  const links = [
    { role: 'link', label: t('terms'), onPress: () => openHostedPage('/terms') },
    { role: 'link', label: t('privacy'), onPress: () => openHostedPage('/privacy') },
    { label: languageNames[otherLanguage], onPress: () => setLanguage(otherLanguage) },
  ];

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <SignInHero />
        <View style={styles.features}>
          {features.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              style={styles.feature}
              leading={<IconCircle icon={icon} tone={tone} />}
              title={t(`features.${name}.title`)}
              subtitle={t(`features.${name}.subtitle`)}
            />
          ))}
        </View>
      </ScrollView>
      <View
        testID="screen-footer"
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.xs }]}
      >
        <Button label={t('signIn')} loading={isSigningIn} onPress={signIn} />
        <View style={styles.links}>
          {links.map((link) => (
            <Button key={link.label} variant="text" size="small" {...link} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1 },
  features: {
    flexGrow: 1,
    paddingVertical: spacing.xs,
    paddingHorizontal: 28,
    backgroundColor: colors.card,
  },
  feature: { paddingVertical: spacing.sm },
  footer: { paddingHorizontal: 28, paddingTop: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
}));
