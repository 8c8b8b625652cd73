import { Alert, Modal } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompletenessCheck } from '../../hooks/useCompletenessCheck';
import { QuestionForm } from '../questionEditor/QuestionForm';
import { DiscardDialog } from '../ui/DiscardDialog';
import { ProblemText } from './ProblemText';

/** The question form for a rejected row. `onFix(content)` gets complete content. */
export function RowFixDialog({ row, subject, initialContent, onFix, onClose }) {
  const { t } = useTranslation('import');
  const [content, setContent] = useState(initialContent);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { checkComplete } = useCompletenessCheck(content);

  function applyFix() {
    if (!checkComplete()) return;
    onFix(content);
    onClose();
  }

  const bodyStyle = {
    height: '72vh',
    padding: 16,
    borderRadius: 12,
    overflowY: 'auto',
    background: 'var(--background)',
  };
  return (
    <Modal
      open
      centered
      width={1140}
      title={t('fix.title', { rowNumber: row.rowNumber })}
      okText={t('fix.apply')}
      cancelText={t('cancel')}
      onOk={applyFix}
      onCancel={() => (content === initialContent ? onClose() : setIsConfirmingDiscard(true))}
      styles={{ body: bodyStyle }}
    >
      <Alert
        showIcon
        type="error"
        title={<ProblemText problem={row.error} />}
        style={{ marginBottom: 16 }}
      />
      <QuestionForm showsErrors subjectCode={subject} content={content} onChange={setContent} />
      <DiscardDialog
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onKeep={() => setIsConfirmingDiscard(false)}
      />
    </Modal>
  );
}
