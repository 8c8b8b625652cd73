import { useTranslation } from 'react-i18next';
import { SubjectSelect } from './SubjectSelect';

/** A select bound to the filter `subject`. A chapter belongs to one subject, so it is cleared. */
export function SubjectFilter({ filters }) {
  const { t } = useTranslation('questions');
  return (
    <SubjectSelect
      allowClear
      placeholder={t('subject')}
      value={filters.values.subject}
      onChange={(subject) => filters.update({ subject, chapterId: null })}
      style={{ width: 140 }}
    />
  );
}
