import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Select } from 'antd';
import { useTranslation } from 'react-i18next';
import { useSubject } from '../../hooks/useSubjects';

/** Chooses the id of a chapter of `subjectCode`. Other props go to Select. */
export function ChapterSelect({ subjectCode, ...selectProps }) {
  const { t } = useTranslation('questions');
  const localizeName = useLocalizedName();
  const subject = useSubject(subjectCode);
  const options = subject?.chapters.map(({ id, name, parentId }) => ({
    value: id,
    label: localizeName(name),
    style: parentId ? { paddingInlineStart: 28 } : { fontWeight: 600 },
  }));
  return (
    <Select
      virtual={false}
      showSearch={{ optionFilterProp: 'label' }}
      aria-label={t('sections.chapter')}
      placeholder={t('sections.chapter')}
      popupMatchSelectWidth={false}
      disabled={!subject}
      options={options}
      {...selectProps}
    />
  );
}
