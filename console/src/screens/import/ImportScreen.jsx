import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { UploadedFile } from '../../components/import/UploadedFile';
import { UploadPanel } from '../../components/import/UploadPanel';
import { PageHeader, QueryState } from '../../components/ui';
import { useSubjects } from '../../hooks/useSubjects';
import { useUrlFilters } from '../../hooks/useUrlFilters';

/**
 * Imports into the bank, or into the course of the route's `courseId`. The upload's id is in the URL,
 * so that a reload does not need the file again.
 */
export function ImportScreen() {
  const { t } = useTranslation('import');
  const { courseId } = useParams();
  const subjects = useSubjects();
  const { values, update } = useUrlFilters(['subject', 'uploadId', 'fileName', 'encoding']);

  if (values.uploadId) {
    return (
      <UploadedFile
        key={`${values.uploadId}:${values.encoding}`}
        source={{ ...values, courseId }}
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
        isSubjectFixed={Boolean(courseId)}
        onSubjectChange={(code) => update({ subject: code })}
        onUploaded={(upload) => update({ subject, ...upload })}
      />
    );
  }

  return (
    <>
      <PageHeader
        title={t('title')}
        parent={
          courseId && {
            to: `/courses/${courseId}?tab=questions`,
            label: t('homework:courseQuestions.title'),
          }
        }
        description={t(courseId ? 'homework:courseQuestions.importHint' : 'description')}
      />
      <QueryState query={subjects}>{renderUpload}</QueryState>
    </>
  );
}
