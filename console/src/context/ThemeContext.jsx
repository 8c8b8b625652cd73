import { darkColors, lightColors } from '@ashore/common/styles/colors.js';
import { App as AntApp, ConfigProvider } from 'antd';
import enGB from 'antd/es/locale/en_GB';
import zhCN from 'antd/es/locale/zh_CN';
import { createContext, useContext, useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { buildAntTheme } from '../styles/antTheme';

const antLocales = { en: enGB, zh: zhCN };
const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');
const ThemeContext = createContext(null);

function subscribeToScheme(onChange) {
  darkSchemeQuery.addEventListener('change', onChange);
  return () => darkSchemeQuery.removeEventListener('change', onChange);
}

/** Follows the system's colour scheme. Style sheets read each app colour as `var(--<name>)`. */
export function ThemeProvider({ children }) {
  const { t, i18n } = useTranslation();
  const isDark = useSyncExternalStore(subscribeToScheme, () => darkSchemeQuery.matches);
  const theme = useMemo(() => ({ isDark, colors: isDark ? darkColors : lightColors }), [isDark]);
  const antTheme = useMemo(() => buildAntTheme(theme), [theme]);

  useLayoutEffect(() => {
    for (const [name, color] of Object.entries(theme.colors)) {
      document.documentElement.style.setProperty(`--${name}`, color);
    }
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <ConfigProvider
        theme={antTheme}
        locale={antLocales[i18n.language]}
        button={{ autoInsertSpace: false }}
        form={{
          requiredMark: false,
          validateMessages: { required: t('required'), whitespace: t('required') },
        }}
      >
        <AntApp>{children}</AntApp>
      </ConfigProvider>
    </ThemeContext>
  );
}

/** Returns `{isDark, colors}`. */
export function useTheme() {
  return useContext(ThemeContext);
}
