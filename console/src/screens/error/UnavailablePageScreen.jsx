import { CompassOutlined, LockOutlined } from '@ant-design/icons';
import { Button } from 'antd';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { EmptyState, Panel } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';

const icons = { notFound: <CompassOutlined />, forbidden: <LockOutlined /> };

/** @param {{reason: 'notFound' | 'forbidden'}} props */
export function UnavailablePageScreen({ reason }) {
  const { t } = useTranslation();
  const { user } = useAuth();
  const navigate = useNavigate();
  const title = t(`${reason}.title`);
  return (
    <Panel>
      <title>{`${title} · ${t('appName')}`}</title>
      <EmptyState
        icon={icons[reason]}
        title={title}
        message={t(`${reason}.message`, { role: t(`roles.${user.role}`) })}
        action={
          <Button type="primary" onClick={() => navigate('/')}>
            {t('goHome')}
          </Button>
        }
      />
    </Panel>
  );
}
