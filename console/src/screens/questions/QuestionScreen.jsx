import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { ExplanationEditor } from '../../components/questionEditor/ExplanationEditor';
import { QuestionEditor } from '../../components/questionEditor/QuestionEditor';
import { PageHeader, QueryState } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useListPath } from '../../hooks/useListPath';
import { useQuestion } from '../../hooks/useQuestions';
import { editors } from '../../navigation/pages';

export function QuestionScreen() {
  const { t } = useTranslation('questions');
  const listPath = useListPath();
  const query = useQuestion(useParams().id);
  const Editor = editors.includes(useAuth().user.role) ? QuestionEditor : ExplanationEditor;
  return (
    <>
      {!query.data && (
        <PageHeader title={t('question')} parent={{ to: listPath, label: t('title') }} />
      )}
      <QueryState query={query}>
        {(question) => <Editor key={question.id} question={question} />}
      </QueryState>
    </>
  );
}
