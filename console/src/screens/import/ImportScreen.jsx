import { useTranslation } from 'react-i18next';
import { UploadedFile } from '../../components/import/UploadedFile';
import { UploadPanel } from '../../components/import/UploadPanel';
import { PageHeader, QueryState } from '../../components/ui';
import { useSubjects } from '../../hooks/useSubjects';
import { useUrlFilters } from '../../hooks/useUrlFilters';

/** The upload's id is in the URL, so that a reload does not need the file again. */
export function ImportScreen() {
  const { t } = useTranslation('import');
  const subjects = useSubjects();
  const { values, update } = useUrlFilters(['subject', 'uploadId', 'fileName', 'encoding']);

  if (values.uploadId) {
    return (
      <UploadedFile
        key={`${values.uploadId}:${values.encoding}`}
        source={values}
        onReadAsGbk={() => update({ encoding: 'gb18030' })}
        onRestart={() => update({ uploadId: null, fileName: null, encoding: null })}
      />
    );
  }

  function renderUpload([firstSubject]) {
    const subject = values.subject ?? firstSubject?.code;
    return (
      <UploadPanel
        subject={subject}
        onSubjectChange={(code) => update({ subject: code })}
        onUploaded={(upload) => update({ subject, ...upload })}
      />
    );
  }

  return (
    <>
      <PageHeader title={t('title')} description={t('description')} />
      <QueryState query={subjects}>{renderUpload}</QueryState>
    </>
  );
}
