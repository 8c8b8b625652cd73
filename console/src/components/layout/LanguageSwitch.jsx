import { Segmented } from 'antd';
import { useTranslation } from 'react-i18next';
import { setLanguage } from '../../locales/i18n';

const options = [
  { value: 'en', label: <span lang="en">English</span> },
  { value: 'zh', label: <span lang="zh-CN">中文</span> },
];

export function LanguageSwitch({ block }) {
  const { t, i18n } = useTranslation();
  return (
    <Segmented
      block={block}
      aria-label={t('language')}
      options={options}
      value={i18n.language}
      onChange={setLanguage}
    />
  );
}
