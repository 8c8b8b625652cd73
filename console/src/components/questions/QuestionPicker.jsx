import { Modal } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalFilters } from '../../hooks/useLocalFilters';
import { EmptyState } from '../ui';
import { QuestionTable } from './QuestionTable';

// The table has its own padding, which the margin aligns with the title.
const bodyStyle = { height: '70vh', overflowY: 'auto', marginInline: -24 };

/**
 * A modal list of published questions, open while it is mounted. `onPick(questions)` gets the
 * chosen StaffQuestions in the order of choice, and then `onClose` is called. `fixedFilters` narrows
 * the list, as in `{subject: 'maths'}`; the questions in `excludedIds` cannot be chosen.
 */
export function QuestionPicker({ title, fixedFilters, excludedIds = [], onPick, onClose }) {
  const { t } = useTranslation('questions');
  const filters = useLocalFilters();
  const [questions, setQuestions] = useState([]);

  function pickQuestions() {
    onPick(questions);
    onClose();
  }

  return (
    <Modal
      open
      centered
      width={1080}
      title={title ?? t('picker.title')}
      okText={t('picker.add', { count: questions.length })}
      okButtonProps={{ disabled: questions.length === 0 }}
      cancelText={t('cancel')}
      onOk={pickQuestions}
      onCancel={onClose}
      styles={{ body: bodyStyle }}
    >
      <QuestionTable
        filters={filters}
        fixedFilters={{ state: 'published', ...fixedFilters }}
        selection={{
          questions,
          onChange: setQuestions,
          isAlreadyAdded: ({ id }) => excludedIds.includes(id),
        }}
        empty={<EmptyState title={t('picker.empty')} message={t('picker.emptyHint')} />}
      />
    </Modal>
  );
}
