import { ArrowUpOutlined, CloseOutlined, EditOutlined, PlusOutlined } from '@ant-design/icons';
import { Alert, Button, Flex, Typography } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaperQuestionIds } from '../../hooks/usePapers';
import { QuestionPicker } from '../questions/QuestionPicker';
import { RichTextExcerpt } from '../richText/RichTextExcerpt';
import { Badge } from '../ui';
import { CourseQuestionDialog } from './CourseQuestionDialog';
import { CourseQuestionPicker } from './CourseQuestionPicker';
import styles from './homework.module.css';

/** A Form.Item control whose value is the chosen questions, in order. */
export function QuestionListInput({ course, value: questions, onChange }) {
  const { t } = useTranslation('homework');
  const [openSource, setOpenSource] = useState(null);
  const ids = questions.map(({ id }) => id);
  const paperQuery = usePaperQuestionIds(course.subject);
  const isInPaper = ({ id }) => paperQuery.data?.includes(id);
  const paperCount = questions.filter(isInPaper).length;
  const practiceCount = questions.filter((question) => question.inPracticeBank).length;
  const addQuestions = (added) => onChange([...questions, ...added]);
  const closeSource = () => setOpenSource(null);

  function renderQuestion(question, index) {
    const number = index + 1;
    const { content } = question;
    return (
      <li key={question.id} className={styles.chosenQuestion}>
        <Typography.Text type="secondary">{number}</Typography.Text>
        <div className={styles.excerpt}>
          <RichTextExcerpt text={content.stem} />
        </div>
        {question.inPracticeBank && <Badge tone="warning">{t('inPracticeBank')}</Badge>}
        {isInPaper(question) && <Badge tone="warning">{t('inMockPaper')}</Badge>}
        <Badge>{t('pointCount', { count: content.points })}</Badge>
        <Button
          type="text"
          icon={<ArrowUpOutlined />}
          aria-label={t('set.moveUp', { number })}
          disabled={index === 0}
          onClick={() =>
            onChange(questions.toSpliced(index - 1, 2, question, questions[index - 1]))
          }
        />
        <Button
          type="text"
          icon={<CloseOutlined />}
          aria-label={t('set.remove', { number })}
          onClick={() => onChange(questions.toSpliced(index, 1))}
        />
      </li>
    );
  }

  return (
    <Flex vertical gap="small">
      {questions.length > 0 && (
        <ol className={styles.chosenList}>{questions.map(renderQuestion)}</ol>
      )}
      <Flex wrap gap="small">
        <Button icon={<PlusOutlined aria-hidden />} onClick={() => setOpenSource('bank')}>
          {t('set.fromBank')}
        </Button>
        <Button icon={<PlusOutlined aria-hidden />} onClick={() => setOpenSource('course')}>
          {t('set.fromCourse')}
        </Button>
        <Button icon={<EditOutlined aria-hidden />} onClick={() => setOpenSource('new')}>
          {t('courseQuestions.write')}
        </Button>
      </Flex>
      {practiceCount > 0 && (
        <Alert showIcon type="warning" title={t('set.practiceWarning', { count: practiceCount })} />
      )}
      {paperCount > 0 && (
        <Alert showIcon type="warning" title={t('set.paperWarning', { count: paperCount })} />
      )}
      {paperQuery.isError && <Alert showIcon type="error" title={t('set.paperCheckFailed')} />}
      {questions.some(({ content }) => content.passage) && (
        <Alert showIcon type="info" title={t('set.groupNotice')} />
      )}
      {openSource === 'bank' && (
        <QuestionPicker
          fixedFilters={{ subject: course.subject }}
          excludedIds={ids}
          onPick={addQuestions}
          onClose={closeSource}
        />
      )}
      {openSource === 'course' && (
        <CourseQuestionPicker
          course={course}
          chosenIds={ids}
          onPick={addQuestions}
          onClose={closeSource}
        />
      )}
      {openSource === 'new' && (
        <CourseQuestionDialog
          course={course}
          onSaved={(question) => addQuestions([question])}
          onClose={closeSource}
        />
      )}
    </Flex>
  );
}
