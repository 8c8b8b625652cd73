import { useMutation } from '@tanstack/react-query';
import { Button, Form, Input, InputNumber } from 'antd';
import { useTranslation } from 'react-i18next';
import { markAnswer } from '../../api/homeworkApi';
import { useFeedback } from '../../hooks/useFeedback';
import { useHomeworkChange } from '../../hooks/useHomework';

const maxCommentLength = 2000;

/** `target` is `{homeworkId, userId, questionId}`. */
export function MarkForm({ target, answer: { points, comment }, fullPoints, onDirtyChange }) {
  const { t } = useTranslation('homework');
  const [form] = Form.useForm();
  const change = useHomeworkChange();
  const { showSuccess, showFormError } = useFeedback();
  const saving = useMutation({
    mutationFn: (mark) => change(markAnswer, target, mark),
    onSuccess() {
      onDirtyChange(false);
      showSuccess(t('mark.success'));
    },
    onError: (error) => showFormError(form, error),
  });
  const pointsRule = {
    required: true,
    type: 'number',
    min: 0,
    max: fullPoints,
    message: t('mark.pointsRange', { fullPoints }),
  };
  return (
    <Form
      name={target.questionId}
      form={form}
      layout="vertical"
      initialValues={{ points, comment }}
      onValuesChange={() => onDirtyChange(true)}
      onFinish={saving.mutate}
    >
      <Form.Item name="points" label={t('points')} rules={[pointsRule]}>
        <InputNumber suffix={`/ ${fullPoints}`} controls={false} style={{ width: 140 }} />
      </Form.Item>
      <Form.Item name="comment" label={t('mark.comment')}>
        <Input.TextArea maxLength={maxCommentLength} autoSize={{ minRows: 3 }} />
      </Form.Item>
      <Button type="primary" htmlType="submit" loading={saving.isPending}>
        {t('mark.save')}
      </Button>
    </Form>
  );
}
