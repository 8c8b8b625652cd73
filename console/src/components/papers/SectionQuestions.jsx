import { PlusOutlined } from '@ant-design/icons';
import { Button, Form } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { useWholeGroups } from '../../hooks/usePapers';
import { QuestionPicker } from '../questions/QuestionPicker';
import { QuestionSummary } from '../questions/QuestionSummary';
import { MarksInput } from './MarksInput';
import { OrderButtons } from './OrderButtons';
import styles from './papers.module.css';

/**
 * The questions of section `sectionIndex` in the form's `content`. `questions` holds the known
 * `{id, content}` of each, and `onLoadQuestions` receives those that the picker adds.
 */
export function SectionQuestions({ content, sectionIndex, questions, onLoadQuestions }) {
  const { t } = useTranslation('papers');
  const { showError } = useFeedback();
  const expandGroups = useWholeGroups();
  const [isPicking, setIsPicking] = useState(false);
  const { subject, sections } = content;
  const section = sections[sectionIndex];
  const listIds = (items) => items.flatMap((item) => item.questions).map(({ id }) => id);
  const firstNumber = listIds(sections.slice(0, sectionIndex)).length + 1;
  const usedIds = listIds(sections);

  async function addQuestions(pickedQuestions, operations) {
    const added = (await expandGroups(pickedQuestions)).filter(({ id }) => !usedIds.includes(id));
    onLoadQuestions(added);
    added.forEach(({ id }) => operations.add({ id }));
  }

  function renderQuestion(field, count, operations) {
    const name = t('questionNumber', { number: firstNumber + field.name });
    const question = questions.find(({ id }) => id === section.questions[field.name]?.id);
    return (
      <li key={field.key} className={styles.question}>
        <span className={styles.number}>{firstNumber + field.name}</span>
        <div>
          {question && <QuestionSummary subjectCode={subject} content={question.content} />}
        </div>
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
