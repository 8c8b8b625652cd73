import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Select } from 'antd';
import { useTranslation } from 'react-i18next';
import { useSubjects } from '../../hooks/useSubjects';

/** Chooses a subject's code. Props go to Select. */
export function SubjectSelect(selectProps) {
  const { t } = useTranslation('questions');
  const localizeName = useLocalizedName();
  const subjects = useSubjects();
  return (
    <Select
      virtual={false}
      aria-label={t('subject')}
      placeholder={t('subjectPlaceholder')}
      loading={subjects.isPending}
      popupMatchSelectWidth={false}
      options={subjects.data?.map(({ code, name }) => ({ value: code, label: localizeName(name) }))}
      {...selectProps}
    />
  );
}
