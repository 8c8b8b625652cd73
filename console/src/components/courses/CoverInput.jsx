import { Button, Flex, Form, Typography, Upload } from 'antd';
import { useTranslation } from 'react-i18next';
import { uploadFigure } from '../../api/questionApi';
import { useUpload } from '../../hooks/useUpload';
import { getErrorMessage } from '../../locales/errorMessages';
import { CourseCover } from './CourseCover';

/** A form control whose `value` is the path of an uploaded picture. */
export function CoverInput({ value, onChange }) {
  const { t } = useTranslation('courses');
  const subject = Form.useWatch('subject');
  const upload = useUpload(uploadFigure, { onSuccess: (figure) => onChange(figure.url) });

  function startUpload(file) {
    upload.start(file);
    return Upload.LIST_IGNORE;
  }

  return (
    <Flex align="center" gap="middle">
      <CourseCover coverUrl={value} subject={subject} width={128} />
      <Flex vertical gap="small">
        <Flex gap="small">
          <Upload
            accept="image/png,image/jpeg,image/webp"
            showUploadList={false}
            beforeUpload={startUpload}
          >
            <Button loading={upload.isPending}>{t('cover.choose')}</Button>
          </Upload>
          {value && <Button onClick={() => onChange(undefined)}>{t('cover.remove')}</Button>}
        </Flex>
        <Typography.Text type={upload.error ? 'danger' : 'secondary'} aria-live="polite">
          {upload.error ? getErrorMessage(upload.error) : t('cover.hint')}
        </Typography.Text>
      </Flex>
    </Flex>
  );
}
