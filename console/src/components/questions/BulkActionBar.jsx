import { App, Button, Flex, Form, Tooltip, Typography } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeQuestions } from '../../api/questionApi';
import { useConfirm } from '../../hooks/useConfirm';
import { useFeedback } from '../../hooks/useFeedback';
import { useQuestionChange } from '../../hooks/useQuestions';
import { useRegradeOffer } from '../../hooks/useRegradeOffer';
import { getErrorMessage } from '../../locales/errorMessages';
import { ActionBar, FormDialog } from '../ui';
import { ChapterSelect } from './ChapterSelect';

const confirmedActions = ['removeFromPractice', 'addToPractice', 'retire', 'publish'];

/** Acts on the selected `questions`. Those that could not be changed stay selected. */
export function BulkActionBar({ questions, onSelect }) {
  const { t } = useTranslation('questions');
  const { notification } = App.useApp();
  const confirm = useConfirm();
  const { showSuccess } = useFeedback();
  const change = useQuestionChange();
  const offerRegrade = useRegradeOffer();
  const [isMoving, setIsMoving] = useState(false);
  const count = questions.length;
  const [{ subject }] = questions;
  const canMove = questions.every((question) => question.subject === subject);

  async function applyAction(action, chapterId) {
    const ids = questions.map(({ id }) => id);
    const { changedCount, failures, regradableIds } = await change(changeQuestions, {
      action,
      ids,
      chapterId,
    });
    onSelect(questions.filter(({ id }) => failures.some((failure) => failure.id === id)));
    if (failures.length < count) showSuccess(t('bulk.changed', { count: changedCount }));
    if (failures.length > 0) {
      notification.warning({
        duration: false,
        title: t('bulk.failed', { count: failures.length }),
        description: [...new Set(failures.map(getErrorMessage))].join(' '),
      });
    }
    offerRegrade(regradableIds);
  }

  function confirmAction(action) {
    confirm({
      title: t(`bulk.title.${action}`, { count }),
      message: t(`bulk.message.${action}`),
      actionLabel: t(`bulk.action.${action}`),
      isDanger: action === 'retire',
      onConfirm: () => applyAction(action),
    });
  }

  const status = (
    <Flex align="center" gap="small">
      <Typography.Text strong>{t('bulk.selected', { count })}</Typography.Text>
      <Button type="link" onClick={() => onSelect([])}>
        {t('bulk.clear')}
      </Button>
    </Flex>
  );
  return (
    <ActionBar status={status}>
      <Tooltip title={canMove ? null : t('bulk.oneSubject')}>
        <Button disabled={!canMove} onClick={() => setIsMoving(true)}>
          {t('bulk.action.move')}
        </Button>
      </Tooltip>
      {confirmedActions.map((action) => (
        <Button
          key={action}
          type={action === 'publish' ? 'primary' : 'default'}
          danger={action === 'retire'}
          onClick={() => confirmAction(action)}
        >
          {t(`bulk.action.${action}`)}
        </Button>
      ))}
      {isMoving && (
        <FormDialog
          title={t('bulk.title.move', { count })}
          description={t('bulk.message.move')}
          submitLabel={t('bulk.action.move')}
          onSubmit={({ chapterId }) => applyAction('move', chapterId)}
          onClose={() => setIsMoving(false)}
        >
          <Form.Item name="chapterId" label={t('sections.chapter')} rules={[{ required: true }]}>
            <ChapterSelect subjectCode={subject} />
          </Form.Item>
        </FormDialog>
      )}
    </ActionBar>
  );
}
