import { Flex, Form, Select } from 'antd';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { createSubject, updateSubject } from '../../api/syllabusApi';
import { useFeedback } from '../../hooks/useFeedback';
import { useSyllabusChange } from '../../hooks/useSyllabus';
import { NumberField } from '../forms/NumberField';
import { FormDialog } from '../ui';
import { CodeField } from './CodeField';
import { NameFields } from './NameFields';
import { TargetScoreFields } from './TargetScoreFields';
import { VariantFields } from './VariantFields';

const categories = ['public', 'specialised'];

function createEmptySubject(subjects) {
  const syllabusYear = Math.max(...subjects.map((subject) => subject.syllabusYear));
  return { category: 'specialised', fullMarks: 150, syllabusYear, variants: [] };
}

/** Edits `subject`, or adds one to `subjects` when it is undefined. */
export function SubjectDialog({ subject, subjects, onClose }) {
  const { t } = useTranslation('syllabus');
  const navigate = useNavigate();
  const change = useSyllabusChange();
  const { showSuccess } = useFeedback();

  async function saveSubject(values) {
    if (subject) {
      await change(updateSubject, subject.code, values);
    } else {
      await change(createSubject, values);
      navigate(`/syllabus/${values.code}`);
    }
    showSuccess(t('saved'));
  }

  return (
    <FormDialog
      width={720}
      title={t(subject ? 'editSubject' : 'addSubject')}
      initialValues={subject ?? createEmptySubject(subjects)}
      onSubmit={saveSubject}
      onClose={onClose}
    >
      <NameFields path={['name']} label={t('name')} autoFocus />
      <NameFields path={['shortName']} label={t('shortName')} />
      <Flex gap={12}>
        <Form.Item name="category" label={t('category')} style={{ flex: 1 }}>
          <Select
            options={categories.map((value) => ({ value, label: t(`categories.${value}`) }))}
          />
        </Form.Item>
        {!subject && (
          <>
            <CodeField
              name="code"
              placeholder="cs-408"
              getTakenCodes={() => subjects.map(({ code }) => code)}
            />
            <NumberField name="syllabusYear" label={t('syllabusYear')} min={2000} max={2100} />
          </>
        )}
      </Flex>
      <TargetScoreFields />
      <VariantFields savedCount={subject?.variants.length ?? 0} />
    </FormDialog>
  );
}
