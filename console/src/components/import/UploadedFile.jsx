import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { previewImport } from '../../api/importApi';
import { useApiClient } from '../../hooks/useApiClient';
import { useImport } from '../../hooks/useImport';
import { useLocalFilters } from '../../hooks/useLocalFilters';
import { useSubject } from '../../hooks/useSubjects';
import { Badge, PageHeader, QueryState } from '../ui';
import { ImportReview, rowViews } from './ImportReview';
import { RefusalPanel } from './RefusalPanel';

/** Reads an upload and shows its report or refusal. `source` is useImport's parameter. */
export function UploadedFile({ source, onReadAsGbk, onRestart }) {
  const { t } = useTranslation('import');
  const localizeName = useLocalizedName();
  const client = useApiClient();
  const filters = useLocalFilters();
  const job = useImport(source);
  const { uploadId, subject, courseId, encoding, fileName } = source;
  const subjectName = localizeName(useSubject(subject)?.name);
  // After the import, only the rejected rows are still of interest.
  const view = rowViews[job.result ? 'rejected' : (filters.values.view ?? 'all')];
  const parameters = {
    uploadId,
    subject,
    courseId,
    encoding,
    page: filters.page,
    pageSize: filters.pageSize,
    ...view,
  };
  const preview = useQuery({
    queryKey: ['importPreview', parameters],
    queryFn: () => previewImport(client, parameters),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function renderPreview({ refusal }) {
    if (refusal) {
      return (
        <RefusalPanel
          refusal={refusal}
          encoding={encoding}
          onReadAsGbk={onReadAsGbk}
          onRestart={onRestart}
        />
      );
    }
    return (
      <ImportReview
        subject={subject}
        listPath={courseId ? `/courses/${courseId}?tab=questions` : `/questions?subject=${subject}`}
        preview={preview}
        filters={filters}
        job={job}
        onRestart={onRestart}
      />
    );
  }

  return (
    <>
      <PageHeader
        title={job.result ? t('doneTitle') : t('reviewTitle')}
        parent={!preview.data && { to: `?subject=${subject}`, label: t('title') }}
        badge={encoding === 'gb18030' && <Badge tone="primary">{t('gbk.badge')}</Badge>}
        description={[fileName, subjectName].filter(Boolean).join(' · ')}
      />
      <QueryState query={preview}>{renderPreview}</QueryState>
    </>
  );
}
