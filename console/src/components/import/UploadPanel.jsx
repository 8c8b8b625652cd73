import { DownloadOutlined } from '@ant-design/icons';
import { Button, Flex, Form, Typography } from 'antd';
import { useTranslation } from 'react-i18next';
import { downloadImportTemplate, maxImportBytes, uploadImportFile } from '../../api/importApi';
import { useUpload } from '../../hooks/useUpload';
import { useWorkbookDownload } from '../../hooks/useWorkbookDownload';
import { SubjectSelect } from '../questions/SubjectSelect';
import { CardGrid, Panel, UploadArea } from '../ui';

const tips = ['columns', 'update', 'figures', 'fractions'];

export function UploadPanel({ subject, isSubjectFixed, onSubjectChange, onUploaded }) {
  const { t } = useTranslation('import');
  const template = useWorkbookDownload(
    downloadImportTemplate,
    { subject },
    t('template.fileName', { subject }),
  );
  const upload = useUpload(uploadImportFile, {
    onSuccess: ({ id }, file) => onUploaded({ uploadId: id, fileName: file.name }),
  });
  return (
    <CardGrid minWidth={420}>
      <Panel title={t('upload.title')} description={t('upload.description')}>
        <Form layout="vertical" component="div">
          <Form.Item label={t('questions:subject')}>
            <SubjectSelect
              value={subject}
              onChange={onSubjectChange}
              disabled={isSubjectFixed || upload.isPending}
            />
          </Form.Item>
        </Form>
        <UploadArea
          upload={upload}
          accept=".xlsx,.csv,.tsv,.txt"
          maxBytes={maxImportBytes}
          hint={t('upload.hint')}
        />
      </Panel>
      <Panel title={t('template.title')} description={t('template.description')}>
        <Flex vertical gap="middle" align="start">
          <Button icon={<DownloadOutlined aria-hidden />} {...template}>
            {t('template.download')}
          </Button>
          {tips.map((tip) => (
            <div key={tip}>
              <Typography.Text strong>{t(`tips.${tip}.title`)}</Typography.Text>
              <Typography.Paragraph type="secondary" style={{ margin: 0 }}>
                {t(`tips.${tip}.text`)}
              </Typography.Paragraph>
            </div>
          ))}
        </Flex>
      </Panel>
    </CardGrid>
  );
}
