import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Alert, Form, Select } from 'antd';
import { useTranslation } from 'react-i18next';
import { startSyllabusYear } from '../../api/syllabusApi';
import { useFeedback } from '../../hooks/useFeedback';
import { useSyllabusChange } from '../../hooks/useSyllabus';
import { NumberField } from '../forms/NumberField';
import { FormDialog } from '../ui';

export function SyllabusYearDialog({ subject, onClose }) {
  const { t } = useTranslation('syllabus');
  const localizeName = useLocalizedName();
  const change = useSyllabusChange();
  const { showSuccess } = useFeedback();
  const nextYear = subject.syllabusYear + 1;

  function describeChapter({ id, name, parentId }) {
    const parent = subject.chapters.find((chapter) => chapter.id === parentId);
    const names = parent ? [parent.name, name] : [name];
    return { value: id, label: names.map(localizeName).join(' / ') };
  }

  async function startYear(values) {
    const { retiredCount } = await change(startSyllabusYear, subject.code, values);
    showSuccess(t('year.started', { year: values.syllabusYear, count: retiredCount }));
  }

  return (
    <FormDialog
      width={560}
      title={t('year.title')}
      description={t('year.description')}
      submitLabel={t('year.submit')}
      initialValues={{ syllabusYear: nextYear, retiredChapterIds: [] }}
      onSubmit={startYear}
      onClose={onClose}
    >
      <NumberField name="syllabusYear" label={t('syllabusYear')} min={nextYear} max={2100} />
      <Form.Item name="retiredChapterIds" label={t('year.dropped')} extra={t('year.droppedHint')}>
        <Select
          mode="multiple"
          showSearch={{ optionFilterProp: 'label' }}
          placeholder={t('year.noneDropped')}
          options={subject.chapters.map(describeChapter)}
        />
      </Form.Item>
      <Form.Item>
        <Alert type="warning" showIcon title={t('year.warning')} />
      </Form.Item>
    </FormDialog>
  );
}
