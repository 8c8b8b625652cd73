import { Select } from 'antd';
import { useTranslation } from 'react-i18next';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useSubjects } from '../../hooks/useSubjects';

/** Chooses the id of a chapter of `subjectCode`. Other props go to Select. */
export function ChapterSelect({ subjectCode, ...selectProps }) {
  const { t } = useTranslation('questions');
  const localizeName = useLocalizedName();
  const subject = useSubjects().data?.find(({ code }) => code === subjectCode);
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
