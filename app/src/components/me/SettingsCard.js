import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesContext';
import { languageNames } from '../../locales/i18n';
import { ListCard } from '../ui';
import { AboutRow } from './AboutRow';
import { PreferenceRow } from './PreferenceRow';
import { SyncRow } from './SyncRow';

const languageOptions = Object.entries(languageNames).map(([value, label]) => ({ value, label }));

const appearanceIcons = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

export function SettingsCard() {
  const { t } = useTranslation('me');
  const { language, setLanguage, appearance, setAppearance } = usePreferences();
  const appearanceOptions = Object.entries(appearanceIcons).map(([value, icon]) => ({
    value,
    icon,
    label: t(`appearances.${value}`),
  }));
  return (
    <ListCard>
      <PreferenceRow
        icon="web"
        title={t('language')}
        options={languageOptions}
        value={language}
        onChange={setLanguage}
      />
      <PreferenceRow
        icon="theme-light-dark"
        title={t('appearance')}
        options={appearanceOptions}
        value={appearance}
        onChange={setAppearance}
      />
      <SyncRow />
      <AboutRow />
    </ListCard>
  );
}
