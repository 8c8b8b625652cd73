import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { maxReportCommentLength, reportReasons } from '../../domain/questionNotes';
import { useEnqueue } from '../../hooks/useEnqueue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { questionReportRequest } from '../../storage/requestKinds';
import { ChipGroup } from '../forms/ChipGroup';
import { showToast, TextField } from '../ui';
import { DraftSheet } from './DraftSheet';

export function ReportSheet({ question, onClose }) {
  const { t } = useTranslation('notes');
  const enqueue = useEnqueue();
  const isOnline = useIsOnline();
  const [reason, setReason] = useState(null);
  const [comment, setComment] = useState('');
  const hasComment = comment.trim() !== '';
  const needsComment = reason === 'other';

  async function sendReport() {
    const fields = { questionId: question.id, questionVersion: question.version, reason, comment };
    await enqueue(questionReportRequest, fields);
    showToast({ message: t(isOnline ? 'report.sent' : 'report.queued') });
  }

  return (
    <DraftSheet
      title={t('report.title')}
      submitLabel={t('report.send')}
      canSubmit={reason !== null && (hasComment || !needsComment)}
      hasEdits={hasComment}
      onSubmit={sendReport}
      onClose={onClose}
    >
      <ChipGroup
        label={t('report.reason')}
        options={reportReasons.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <TextField
        multiline
        label={t(needsComment ? 'report.comment' : 'report.optionalComment')}
        hint={t('report.hint')}
        maxLength={maxReportCommentLength}
        value={comment}
        onChangeText={setComment}
      />
    </DraftSheet>
  );
}
