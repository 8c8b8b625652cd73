import { FileExclamationOutlined } from '@ant-design/icons';
import { Button, Flex } from 'antd';
import { useTranslation } from 'react-i18next';
import { EmptyState, Panel } from '../ui';
import { ProblemText } from './ProblemText';

/** Says why a whole file cannot be read, and offers GBK when it failed as UTF-8. */
export function RefusalPanel({ refusal, encoding, onReadAsGbk, onRestart }) {
  const { t } = useTranslation('import');
  const offersGbk = refusal.code === 'encoding_mismatch' && encoding !== 'gb18030';
  return (
    <Panel>
      <EmptyState
        role="alert"
        tone={offersGbk ? 'warning' : 'danger'}
        icon={<FileExclamationOutlined />}
        title={offersGbk ? t('gbk.title') : t('refused')}
        message={offersGbk ? t('gbk.message') : <ProblemText showsRow problem={refusal} />}
        action={
          <Flex gap="small" justify="center">
            <Button onClick={onRestart}>{t('chooseAnother')}</Button>
            {offersGbk && (
              <Button type="primary" onClick={onReadAsGbk}>
                {t('gbk.action')}
              </Button>
            )}
          </Flex>
        }
      />
    </Panel>
  );
}
