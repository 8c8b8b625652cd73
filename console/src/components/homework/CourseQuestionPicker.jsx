import { Button, Modal } from 'antd';
import { useTranslation } from 'react-i18next';
import { CourseQuestionTable } from './CourseQuestionTable';

/** A modal list of a course's questions. Each Add calls `onPick([question])` and keeps it open. */
export function CourseQuestionPicker({ course, chosenIds, onPick, onClose }) {
  const { t } = useTranslation('homework');

  function renderAddButton(question) {
    const isChosen = chosenIds.includes(question.id);
    return (
      <Button disabled={isChosen} onClick={() => onPick([question])}>
        {t(isChosen ? 'set.added' : 'set.add')}
      </Button>
    );
  }

  return (
    <Modal
      open
      centered
      width={960}
      title={t('courseQuestions.title')}
      footer={
        <Button type="primary" onClick={onClose}>
          {t('set.done')}
        </Button>
      }
      onCancel={onClose}
      styles={{ body: { maxHeight: '70vh', overflowY: 'auto' } }}
    >
      <CourseQuestionTable course={course} renderAction={renderAddButton} />
    </Modal>
  );
}
