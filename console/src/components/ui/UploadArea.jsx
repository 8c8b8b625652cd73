import { CloudUploadOutlined } from '@ant-design/icons';
import { Alert, Button, Flex, Progress, Typography, Upload } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../locales/errorMessages';
import { IconCircle } from './IconCircle';

const bytesPerMegabyte = 1024 * 1024;

/** A drop zone with progress, Cancel and errors. `upload` comes from useUpload. */
export function UploadArea({ upload, accept, maxBytes = Infinity, prompt, hint }) {
  const { t } = useTranslation();
  const [oversizedName, setOversizedName] = useState(null);

  function handleFile(file) {
    const isOversized = file.size > maxBytes;
    setOversizedName(isOversized ? file.name : null);
    if (!isOversized) upload.start(file);
    return Upload.LIST_IGNORE;
  }

  if (upload.isPending) {
    const stage = upload.percent < 100 ? 'upload.uploading' : 'upload.processing';
    const label = t(stage, { name: upload.file.name });
    return (
      <Flex vertical gap="small">
        <Flex justify="space-between" align="center" gap="middle">
          <Typography.Text strong ellipsis role="status">
            {label}
          </Typography.Text>
          <Button onClick={upload.cancel}>{t('cancel')}</Button>
        </Flex>
        <Progress percent={upload.percent} status="active" aria-label={label} />
      </Flex>
    );
  }

  const errorMessage = oversizedName
    ? t('upload.tooLarge', { name: oversizedName, megabytes: maxBytes / bytesPerMegabyte })
    : upload.error && getErrorMessage(upload.error);
  return (
    <Flex vertical gap="middle">
      <Upload.Dragger accept={accept} showUploadList={false} beforeUpload={handleFile}>
        <Flex vertical align="center" gap="small" style={{ padding: 16 }}>
          <IconCircle size={56}>
            <CloudUploadOutlined />
          </IconCircle>
          <Typography.Text strong>{prompt ?? t('upload.prompt')}</Typography.Text>
          {hint && <Typography.Text type="secondary">{hint}</Typography.Text>}
        </Flex>
      </Upload.Dragger>
      {errorMessage && <Alert type="error" showIcon title={errorMessage} />}
    </Flex>
  );
}
