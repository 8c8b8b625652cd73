import { saveReply } from '@ashore/common/api/chatApi.js';
import { Form, Input } from 'antd';
import { useTranslation } from 'react-i18next';
import { useChange } from '../../hooks/useChange';
import { useFeedback } from '../../hooks/useFeedback';
import { FormDialog } from '../ui';

const maxReplyLength = 2000;

export function ReplyDialog({ question, onClose }) {
  const { t } = useTranslation('chat');
  const change = useChange(['chatQuestions']);
  const { showSuccess } = useFeedback();

  async function submitReply({ text }) {
    await change(saveReply, question.id, text);
    showSuccess(t('replies.saved'));
  }

  const rules = [
    { required: true, whitespace: true },
    { max: maxReplyLength, message: t('replies.tooLong', { maxReplyLength }) },
  ];
  return (
    <FormDialog
      width={560}
      title={t('replies.dialogTitle', { name: question.displayName })}
      description={question.text}
      initialValues={{ text: question.reply }}
      onSubmit={submitReply}
      onClose={onClose}
    >
      <Form.Item name="text" label={t('replies.label')} rules={rules}>
        <Input.TextArea autoFocus autoSize={{ minRows: 5, maxRows: 14 }} />
      </Form.Item>
    </FormDialog>
  );
}
