import { useState } from 'react';
import { StudyDataPrefetcher } from '../components/sync/StudyDataPrefetcher';
import { useAccountSync } from '../hooks/useAccountSync';
import { useOrderDelivery } from '../hooks/useOrderDelivery';
import { useProfile } from '../hooks/useProfile';
import { ProfileLoadingScreen } from '../screens/profile/ProfileLoadingScreen';
import { stackRoutes } from './routes';
import { Stack } from './Stack';
import { Tabs } from './Tabs';

const loadingRoutes = [{ name: 'ProfileLoading', component: ProfileLoadingScreen }];
const onboardingRoutes = [
  {
    name: 'Onboarding',
    getComponent: () => require('../screens/profile/OnboardingScreen').OnboardingScreen,
  },
];
const readyRoutes = [{ name: 'Tabs', component: Tabs }, ...stackRoutes];
const historyAfterOnboarding = ['Tabs', 'Plan'];

/** Switches on the profile. Finishing onboarding opens Plan, with the tabs below it. */
export function SignedInNavigator() {
  useAccountSync();
  useOrderDelivery();
  const profile = useProfile().data;
  const [hasShownOnboarding, setHasShownOnboarding] = useState(false);
  if (profile === null && !hasShownOnboarding) setHasShownOnboarding(true);

  if (profile === undefined) return <Stack key="loading" routes={loadingRoutes} />;
  if (profile === null) return <Stack key="onboarding" routes={onboardingRoutes} />;
  return (
    <>
      <StudyDataPrefetcher />
      <Stack
        key="ready"
        routes={readyRoutes}
        initialRouteNames={hasShownOnboarding ? historyAfterOnboarding : undefined}
      />
    </>
  );
}
