import { Flex, Spin } from 'antd';
import { useTranslation } from 'react-i18next';

export function FullPageSpinner() {
  const { t } = useTranslation();
  return (
    <Flex
      role="status"
      aria-label={t('loading')}
      align="center"
      justify="center"
      style={{ height: '100vh' }}
    >
      <Spin size="large" delay={200} />
    </Flex>
  );
}
