import { Alert } from 'antd';
import { useTranslation } from 'react-i18next';
import { QuestionFormDialog } from '../questionEditor/QuestionFormDialog';
import { ProblemText } from './ProblemText';

/** The question form for a rejected row. `onFix(content)` gets complete content. */
export function RowFixDialog({ row, subject, initialContent, onFix, onClose }) {
  const { t } = useTranslation('import');
  return (
    <QuestionFormDialog
      showsErrors
      title={t('fix.title', { rowNumber: row.rowNumber })}
      submitLabel={t('fix.apply')}
      subject={subject}
      initialContent={initialContent}
      onSubmit={onFix}
      onClose={onClose}
    >
      <Alert
        showIcon
        type="error"
        title={<ProblemText problem={row.error} />}
        style={{ marginBottom: 16 }}
      />
    </QuestionFormDialog>
  );
}
