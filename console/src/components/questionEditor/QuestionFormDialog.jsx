import { useMutation } from '@tanstack/react-query';
import { Modal } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompletenessCheck } from '../../hooks/useCompletenessCheck';
import { useFeedback } from '../../hooks/useFeedback';
import { UnsavedChangesGuard } from '../ui';
import { DiscardDialog } from '../ui/DiscardDialog';
import { QuestionForm } from './QuestionForm';

const bodyStyle = {
  height: '72vh',
  padding: 16,
  borderRadius: 12,
  overflowY: 'auto',
  background: 'var(--background)',
};

/**
 * The question form in a modal, open while it is mounted. It closes when `onSubmit(content)`, which
 * gets complete content, resolves. `children` go above the form.
 */
export function QuestionFormDialog({
  title,
  submitLabel,
  subject,
  initialContent,
  showsErrors = false,
  onSubmit,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const [originalContent] = useState(initialContent);
  const [content, setContent] = useState(originalContent);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isDirty = content !== originalContent;
  const check = useCompletenessCheck(content);
  const submission = useMutation({
    mutationFn: async () => onSubmit(content),
    onSuccess: onClose,
    onError: showError,
  });

  return (
    <Modal
      open
      centered
      width={1140}
      title={title}
      okText={submitLabel}
      cancelText={t('cancel')}
      confirmLoading={submission.isPending}
      onOk={() => check.checkComplete() && submission.mutate()}
      onCancel={() => (isDirty ? setIsConfirmingDiscard(true) : onClose())}
      styles={{ body: bodyStyle }}
    >
      {children}
      <QuestionForm
        showsErrors={showsErrors || check.showsErrors}
        subjectCode={subject}
        content={content}
        onChange={setContent}
      />
      <UnsavedChangesGuard isDirty={isDirty} />
      <DiscardDialog
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onKeep={() => setIsConfirmingDiscard(false)}
      />
    </Modal>
  );
}
