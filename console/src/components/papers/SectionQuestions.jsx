import { PlusOutlined } from '@ant-design/icons';
import { Button, Flex, Form } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { expandPassageGroups } from '../../api/questionApi';
import { listQuestionIds } from '../../domain/paper';
import { useApiClient } from '../../hooks/useApiClient';
import { useFeedback } from '../../hooks/useFeedback';
import { QuestionPicker } from '../questions/QuestionPicker';
import { QuestionSummary } from '../questions/QuestionSummary';
import { Badge } from '../ui';
import { MarksInput } from './MarksInput';
import { OrderButtons } from './OrderButtons';
import styles from './papers.module.css';

/**
 * The questions of section `sectionIndex` in the form's `content`. `questions` holds the known
 * `{id, content}` of each, and `onLoadQuestions` receives those that the picker adds.
 */
export function SectionQuestions({
  content,
  sectionIndex,
  questions,
  withheldQuestions,
  onLoadQuestions,
}) {
  const { t } = useTranslation('papers');
  const { showError } = useFeedback();
  const client = useApiClient();
  const [isPicking, setIsPicking] = useState(false);
  const { subject, sections } = content;
  const section = sections[sectionIndex];
  const firstNumber = listQuestionIds(sections.slice(0, sectionIndex)).length + 1;
  const usedIds = listQuestionIds(sections);

  async function addQuestions(pickedQuestions, operations) {
    const expandedQuestions = await expandPassageGroups(client, pickedQuestions);
    const added = expandedQuestions.filter(({ id }) => !usedIds.includes(id));
    onLoadQuestions(added);
    added.forEach(({ id }) => operations.add({ id }));
  }

  function renderQuestion(field, count, operations) {
    const name = t('questionNumber', { number: firstNumber + field.name });
    const question = questions.find(({ id }) => id === section.questions[field.name]?.id);
    return (
      <li key={field.key} className={styles.question}>
        <span className={styles.number}>{firstNumber + field.name}</span>
        <Flex align="center" justify="space-between" gap="small">
          {question && (
            <QuestionSummary
              subjectCode={subject}
              content={question.content}
              to={`/questions/${question.id}`}
            />
          )}
          {withheldQuestions.some(({ questionId }) => questionId === question?.id) && (
            <Badge tone="warning">{t('withheld.badge')}</Badge>
          )}
        </Flex>
        <Form.Item noStyle name={[field.name, 'points']}>
          <MarksInput aria-label={t('marksOf', { name })} placeholder={section.points} />
        </Form.Item>
        <OrderButtons name={name} index={field.name} count={count} operations={operations} />
      </li>
    );
  }

  return (
    <Form.List name={[sectionIndex, 'questions']}>
      {(fields, operations) => (
        <>
          <ol className={styles.questions}>
            {fields.map((field) => renderQuestion(field, fields.length, operations))}
          </ol>
          <Button
            block
            type="dashed"
            icon={<PlusOutlined aria-hidden />}
            onClick={() => setIsPicking(true)}
          >
            {t('addQuestions')}
          </Button>
          {isPicking && (
            <QuestionPicker
              fixedFilters={{ subject, type: section.type }}
              excludedIds={usedIds}
              onPick={(picked) => addQuestions(picked, operations).catch(showError)}
              onClose={() => setIsPicking(false)}
            />
          )}
        </>
      )}
    </Form.List>
  );
}
