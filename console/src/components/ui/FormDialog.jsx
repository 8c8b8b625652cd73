import { useMutation } from '@tanstack/react-query';
import { Button, Flex, Form, Modal, Typography } from 'antd';
import { useId, useState } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { DiscardDialog } from './DiscardDialog';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

/**
 * A modal form, open while it is mounted. It closes when `onSubmit(values)` resolves, shows a
 * rejection beside the fields, and asks before it discards input. `children` are Form.Items.
 */
export function FormDialog({
  title,
  description,
  submitLabel,
  initialValues,
  width = 480,
  onSubmit,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { showFormError } = useFeedback();
  const formName = useId();
  const [form] = Form.useForm();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [opener] = useState(() => document.activeElement);

  // Modal returns the focus when it closes, but not when it is unmounted.
  function close() {
    flushSync(onClose);
    opener.focus({ preventScroll: true });
  }

  const submission = useMutation({
    mutationFn: (values) => onSubmit(values),
    onSuccess: close,
    onError: (error) => showFormError(form, error),
  });

  function requestClose() {
    if (isDirty) setIsConfirmingDiscard(true);
    else close();
  }

  return (
    <Modal open centered title={title} width={width} footer={null} onCancel={requestClose}>
      {description && <Typography.Paragraph type="secondary">{description}</Typography.Paragraph>}
      <Form
        name={formName}
        form={form}
        layout="vertical"
        initialValues={initialValues}
        scrollToFirstError={{ focus: true }}
        onValuesChange={() => setIsDirty(true)}
        onFinish={submission.mutate}
        style={{ marginTop: 16 }}
      >
        {children}
        <Flex justify="end" gap="small">
          <Button onClick={requestClose}>{t('cancel')}</Button>
          <Button type="primary" htmlType="submit" loading={submission.isPending}>
            {submitLabel ?? t('save')}
          </Button>
        </Flex>
      </Form>
      <UnsavedChangesGuard isDirty={isDirty && !submission.isPending} />
      <DiscardDialog
        isOpen={isConfirmingDiscard}
        onDiscard={close}
        onKeep={() => setIsConfirmingDiscard(false)}
      />
    </Modal>
  );
}
