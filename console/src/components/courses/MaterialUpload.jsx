import { Select } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { uploadMaterial } from '../../api/courseApi';
import { useCourseChange } from '../../hooks/useCourses';
import { useFeedback } from '../../hooks/useFeedback';
import { useUpload } from '../../hooks/useUpload';
import { Panel, UploadArea } from '../ui';

const maxMaterialBytes = 100 * 1024 * 1024;
const acceptedExtensions = '.pdf,.png,.jpg,.jpeg,.mp3,.docx,.pptx,.xlsx,.zip';

export function MaterialUpload({ courseId, sessions }) {
  const { t } = useTranslation('courses');
  const change = useCourseChange();
  const { showSuccess } = useFeedback();
  const [sessionId, setSessionId] = useState('');
  const upload = useUpload(
    (_client, file, requestConfig) =>
      change(uploadMaterial, { courseId, sessionId: sessionId || undefined, file }, requestConfig),
    { onSuccess: () => showSuccess(t('materials.uploaded')) },
  );
  const targetOptions = [
    { value: '', label: t('materials.wholeCourse') },
    ...sessions
      .filter(({ state }) => state !== 'cancelled')
      .map(({ id, title }) => ({ value: id, label: title })),
  ];
  return (
    <Panel
      title={t('materials.add')}
      actions={
        <Select
          virtual={false}
          aria-label={t('materials.target')}
          prefix={t('materials.targetPrefix')}
          value={sessionId}
          options={targetOptions}
          disabled={upload.isPending}
          onChange={setSessionId}
          style={{ width: 320, maxWidth: '100%' }}
        />
      }
    >
      <UploadArea
        upload={upload}
        accept={acceptedExtensions}
        maxBytes={maxMaterialBytes}
        hint={t('materials.hint')}
      />
    </Panel>
  );
}
