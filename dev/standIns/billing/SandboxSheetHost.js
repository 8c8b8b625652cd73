import { useObservable } from '@ashore/app/src/hooks/useObservable';
import { ThemeContext, themes } from '@ashore/app/src/styles/theme';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SandboxSheet } from './SandboxSheet';

/** Shows `billing`'s sheet above the app. Like a real store's, it follows the system's appearance. */
export function SandboxSheetHost({ billing, children }) {
  const { request } = useObservable(billing.sheet);
  const theme = themes[useColorScheme()] ?? themes.light;
  return (
    <SafeAreaProvider>
      {children}
      <ThemeContext value={theme}>{request && <SandboxSheet request={request} />}</ThemeContext>
    </SafeAreaProvider>
  );
}
