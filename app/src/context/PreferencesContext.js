import { getLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { showErrorToast } from '../components/ui';
import { i18n, languageNames } from '../locales/i18n';
import { ThemeContext, themes } from '../styles/theme';
import { useServices } from './ServicesContext';

const storageKeys = { language: 'device/language', appearance: 'device/appearance' };

const PreferencesContext = createContext(null);

async function readPreferences(keyValueStore) {
  async function readValue(name, validValues) {
    const value = await keyValueStore.getItem(storageKeys[name]).catch(() => null);
    return validValues.includes(value) ? value : null;
  }
  const deviceLanguage = getLocales()[0].languageCode === 'zh' ? 'zh' : 'en';
  return {
    language: (await readValue('language', Object.keys(languageNames))) ?? deviceLanguage,
    appearance: (await readValue('appearance', Object.keys(themes))) ?? 'system',
  };
}

/** Holds the device's language and appearance, and provides the theme that follows from them. */
export function PreferencesProvider({ children }) {
  const { keyValueStore } = useServices();
  const systemScheme = useColorScheme();
  const [preferences, setPreferences] = useState(null);

  useEffect(() => {
    readPreferences(keyValueStore).then((storedPreferences) => {
      i18n.changeLanguage(storedPreferences.language);
      setPreferences(storedPreferences);
    });
  }, [keyValueStore]);

  const theme = themes[preferences?.appearance] ?? themes[systemScheme] ?? themes.light;
  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  const value = useMemo(() => {
    function setPreference(name, preference) {
      setPreferences((current) => ({ ...current, [name]: preference }));
      keyValueStore.setItem(storageKeys[name], preference).catch(showErrorToast);
    }
    return {
      ...preferences,
      setAppearance: (appearance) => setPreference('appearance', appearance),
      setLanguage(language) {
        i18n.changeLanguage(language);
        setPreference('language', language);
      },
    };
  }, [keyValueStore, preferences]);

  return (
    <PreferencesContext value={value}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <ThemeContext value={theme}>{preferences && children}</ThemeContext>
    </PreferencesContext>
  );
}

/** Returns `{language, setLanguage, appearance, setAppearance}`; appearance is system, light or dark. */
export function usePreferences() {
  return useContext(PreferencesContext);
}
