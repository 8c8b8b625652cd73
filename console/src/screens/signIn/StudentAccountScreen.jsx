import { Button } from 'antd';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { EntryLayout } from '../../components/layout/EntryLayout';

export function StudentAccountScreen({ user }) {
  const { t } = useTranslation('signIn');
  const navigate = useNavigate();
  return (
    <EntryLayout title={t('student.title')} message={t('student.message', { email: user.email })}>
      <Button type="primary" size="large" onClick={() => navigate('/sign-out')}>
        {t('student.action')}
      </Button>
    </EntryLayout>
  );
}
