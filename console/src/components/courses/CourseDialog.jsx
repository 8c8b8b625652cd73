import { Form, Input } from 'antd';
import { useTranslation } from 'react-i18next';
import { createCourse, updateCourse } from '../../api/courseApi';
import { useCourseChange } from '../../hooks/useCourses';
import { useFeedback } from '../../hooks/useFeedback';
import { TitleField } from '../forms/TitleField';
import { SubjectSelect } from '../questions/SubjectSelect';
import { FormDialog } from '../ui';
import styles from './courses.module.css';
import { CoverInput } from './CoverInput';
import { TeacherSelect } from './TeacherSelect';

const productIdPattern = /^\s*[A-Za-z0-9._-]*\s*$/;
const newCourse = { description: '', priceLabel: '', teachers: [] };

/** Edits `course`, or creates one and passes it to `onCreated`. */
export function CourseDialog({ course = newCourse, onCreated, onClose }) {
  const { t } = useTranslation('courses');
  const change = useCourseChange();
  const { showSuccess } = useFeedback();
  const isNew = course.id === undefined;

  async function saveCourse(values) {
    const input = { ...values, productId: values.productId?.trim() || undefined };
    if (isNew) {
      const detail = await change(createCourse, input);
      onCreated(detail.course);
    } else {
      await change(updateCourse, course.id, input);
    }
    showSuccess(t('saved'));
  }

  return (
    <FormDialog
      width={640}
      title={t(isNew ? 'newCourse' : 'editCourse')}
      initialValues={{ ...course, teacherIds: course.teachers.map(({ id }) => id) }}
      onSubmit={saveCourse}
      onClose={onClose}
    >
      <TitleField />
      <Form.Item name="description" label={t('courseDescription')}>
        <Input.TextArea maxLength={2000} autoSize={{ minRows: 2, maxRows: 8 }} />
      </Form.Item>
      <div className={styles.fieldRow}>
        <Form.Item name="subject" label={t('subject')} rules={[{ required: true }]}>
          <SubjectSelect />
        </Form.Item>
        <Form.Item name="teacherIds" label={t('teachers')}>
          <TeacherSelect currentTeachers={course.teachers} />
        </Form.Item>
      </div>
      <div className={styles.fieldRow}>
        <Form.Item
          name="productId"
          label={t('productId')}
          extra={t(course.productId ? 'productIdChangeHint' : 'productIdHint')}
          rules={[{ pattern: productIdPattern, message: t('productIdFormat') }]}
        >
          <Input maxLength={150} autoComplete="off" spellCheck={false} />
        </Form.Item>
        <Form.Item name="priceLabel" label={t('priceLabel')} extra={t('priceLabelHint')}>
          <Input maxLength={20} autoComplete="off" />
        </Form.Item>
      </div>
      <Form.Item name="coverUrl" label={t('cover.label')}>
        <CoverInput />
      </Form.Item>
    </FormDialog>
  );
}
