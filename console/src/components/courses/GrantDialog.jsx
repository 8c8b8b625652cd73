import { useTranslation } from 'react-i18next';
import { grantCourse } from '../../api/courseApi';
import { useCourseChange } from '../../hooks/useCourses';
import { useFeedback } from '../../hooks/useFeedback';
import { EmailField } from '../forms/EmailField';
import { FormDialog } from '../ui';

export function GrantDialog({ courseId, onClose }) {
  const { t } = useTranslation('courses');
  const change = useCourseChange();
  const { showSuccess } = useFeedback();

  async function saveGrant({ email }) {
    await change(grantCourse, courseId, email);
    showSuccess(t('grant.done', { email }));
  }

  return (
    <FormDialog
      title={t('grant.title')}
      description={t('grant.description')}
      submitLabel={t('grant.submit')}
      onSubmit={saveGrant}
      onClose={onClose}
    >
      <EmailField label={t('grant.email')} />
    </FormDialog>
  );
}
