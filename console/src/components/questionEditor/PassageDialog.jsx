import { Form } from 'antd';
import { useTranslation } from 'react-i18next';
import { updatePassage } from '../../api/questionApi';
import { useQuestionChange } from '../../hooks/useQuestions';
import { RichTextInput } from '../richText/RichTextInput';
import { FormDialog } from '../ui';

/** Replaces a passage in its whole group, then calls `onSaved(text)`. */
export function PassageDialog({ passageId, text, onSaved, onClose }) {
  const { t } = useTranslation('questions');
  const change = useQuestionChange();

  async function savePassage(values) {
    const passage = await change(updatePassage, passageId, values.text);
    onSaved(passage.text);
  }

  return (
    <FormDialog
      width={760}
      title={t('group.edit')}
      description={t('group.editMessage')}
      initialValues={{ text }}
      onSubmit={savePassage}
      onClose={onClose}
    >
      <Form.Item
        name="text"
        label={t('passage.text')}
        extra={t('passage.clozeHint')}
        rules={[{ required: true }]}
      >
        <RichTextInput label={t('passage.text')} minRows={8} />
      </Form.Item>
    </FormDialog>
  );
}
