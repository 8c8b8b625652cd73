import { WarningOutlined } from '@ant-design/icons';
import { Button } from 'antd';
import { useTranslation } from 'react-i18next';
import { EmptyState, Panel } from '../../components/ui';

/** Shown when a page throws or its code fails to load. */
export function RenderErrorScreen() {
  const { t } = useTranslation();
  return (
    <Panel>
      <EmptyState
        role="alert"
        tone="danger"
        icon={<WarningOutlined />}
        title={t('renderError.title')}
        message={t('renderError.message')}
        action={
          <Button type="primary" onClick={() => window.location.reload()}>
            {t('renderError.reload')}
          </Button>
        }
      />
    </Panel>
  );
}
