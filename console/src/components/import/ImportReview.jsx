import { Alert, Button, Segmented } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { createContent } from '../../domain/question';
import { getRowKey } from '../../hooks/useImport';
import { ActionBar, UnsavedChangesGuard } from '../ui';
import { DiscardDialog } from '../ui/DiscardDialog';
import { ImportCounts } from './ImportCounts';
import { ImportRowTable } from './ImportRowTable';
import { ProblemText } from './ProblemText';
import { RowFixDialog } from './RowFixDialog';

/** The query parameters of each view of a report's rows. */
export const rowViews = {
  all: {},
  rejected: { status: 'rejected' },
  warned: { hasWarnings: true },
  created: { status: 'created' },
  updated: { status: 'updated' },
};

/** A readable upload's report, before and after it is published. `job` comes from useImport. */
export function ImportReview({ subject, listPath, preview, filters, job, onRestart }) {
  const { t } = useTranslation('import');
  const navigate = useNavigate();
  const [fixing, setFixing] = useState(null);
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const { fixes, result, pendingFixCount, publishedFixCount } = job;
  const report = result ?? preview.data;
  const changedCount = report.createdCount + report.updatedCount;
  const pendingCount = (result ? 0 : changedCount) + pendingFixCount;
  const fixCount = pendingFixCount + publishedFixCount;
  const skippedCount = report.rejectedCount - fixCount;

  function openFix(row) {
    setFixing({ row, initialContent: fixes[getRowKey(row)]?.content ?? createContent(row.draft) });
  }

  const viewSwitch = (
    <Segmented
      aria-label={t('views.label')}
      value={filters.values.view ?? 'all'}
      onChange={(view) => filters.update({ view })}
      options={Object.keys(rowViews).map((value) => ({ value, label: t(`views.${value}`) }))}
    />
  );
  const fileWarnings = report.fileWarnings.map((warning, index) => (
    <p key={index}>
      <ProblemText showsRow problem={warning} />
    </p>
  ));
  const status = skippedCount > 0 ? t('skipped', { count: skippedCount }) : t('noneSkipped');

  return (
    <>
      {result && (
        <Alert
          showIcon
          type="success"
          title={t('published', { count: changedCount + publishedFixCount })}
        />
      )}
      <ImportCounts report={report} fixes={Object.values(fixes)} />
      {!result && fileWarnings.length > 0 && (
        <Alert
          showIcon
          type="warning"
          title={fileWarnings}
          style={{ maxHeight: 160, overflowY: 'auto' }}
        />
      )}
      {(!result || report.rejectedCount > 0) && (
        <ImportRowTable
          query={preview}
          filters={{ ...filters, isFiltered: false }}
          toolbar={!result && viewSwitch}
          subject={subject}
          fixes={fixes}
          isBusy={job.isPublishing}
          onFix={openFix}
        />
      )}
      <ActionBar status={status}>
        <Button
          disabled={job.isPublishing}
          onClick={() => (pendingFixCount > 0 ? setIsConfirmingRestart(true) : onRestart())}
        >
          {t('chooseAnother')}
        </Button>
        {pendingCount > 0 ? (
          <Button type="primary" loading={job.isPublishing} onClick={job.publish}>
            {t('publish', { count: pendingCount })}
          </Button>
        ) : (
          <Button type="primary" onClick={() => navigate(listPath)}>
            {t('viewQuestions')}
          </Button>
        )}
      </ActionBar>
      {fixing && (
        <RowFixDialog
          {...fixing}
          subject={subject}
          onFix={(content) => job.setFix(fixing.row, content)}
          onClose={() => setFixing(null)}
        />
      )}
      <UnsavedChangesGuard isDirty={pendingFixCount > 0} />
      <DiscardDialog
        isOpen={isConfirmingRestart}
        onDiscard={onRestart}
        onKeep={() => setIsConfirmingRestart(false)}
      />
    </>
  );
}
