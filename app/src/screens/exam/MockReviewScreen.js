import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExamFallback } from '../../components/exam/ExamFallback';
import { SelfMarkPicker } from '../../components/exam/SelfMarkPicker';
import { NotebookStatus } from '../../components/practice/NotebookStatus';
import { PagingFooter } from '../../components/question/PagingFooter';
import { QuestionView } from '../../components/question/QuestionView';
import { Header, Screen } from '../../components/ui';
import { gradeExam } from '../../domain/examScore';
import { useChapterName } from '../../hooks/useChapterName';
import { useMockResult } from '../../hooks/useMockResult';

function getFeedback({ question, status, score }) {
  if (status === 'unmarked') return { isSelfMarking: true };
  if (status === 'unanswered') return {};
  return {
    correct: status === 'correct',
    selfMarkedPoints: question.type === 'written' ? score : undefined,
    footer: <NotebookStatus questionId={question.id} />,
  };
}

/** The explanations of a finished result: of the questions at `indexes`, or else of all. */
export function MockReviewScreen({ route, navigation }) {
  const { resultId, indexes, startPosition = 0 } = route.params;
  const { t } = useTranslation('exam');
  const getChapterName = useChapterName();
  const query = useMockResult(resultId);
  const [position, setPosition] = useState(startPosition);
  if (!query.result) return <ExamFallback query={query} />;

  const { items } = gradeExam(query.result, query.questions);
  const shownItems = indexes?.map((index) => items[index]) ?? items;
  const item = shownItems[position];
  const mainAction =
    position < shownItems.length - 1
      ? { label: t('next'), onPress: () => setPosition(position + 1) }
      : { label: t('backToResult'), onPress: () => navigation.goBack() };

  return (
    <Screen
      scrollable={false}
      background="card"
      header={<Header title={t('position', { number: item.index + 1, total: items.length })} />}
      footer={
        <>
          {item.question.type === 'written' && <SelfMarkPicker resultId={resultId} item={item} />}
          <PagingFooter
            onPrevious={position > 0 ? () => setPosition(position - 1) : undefined}
            action={mainAction}
          />
        </>
      }
    >
      <QuestionView
        question={item.question}
        caption={getChapterName(item.question)}
        response={item.response}
        feedback={getFeedback(item)}
      />
    </Screen>
  );
}
