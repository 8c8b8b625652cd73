import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { ExplanationEditor } from '../../components/questionEditor/ExplanationEditor';
import { QuestionEditor } from '../../components/questionEditor/QuestionEditor';
import { PageHeader, QueryState } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { editingRoles } from '../../domain/roles';
import { useParentLink } from '../../hooks/useParentLink';
import { useQuestion } from '../../hooks/useQuestions';

export function QuestionScreen() {
  const { t } = useTranslation('questions');
  const parentLink = useParentLink();
  const query = useQuestion(useParams().id);
  const Editor = editingRoles.includes(useAuth().user.role) ? QuestionEditor : ExplanationEditor;
  return (
    <>
      {!query.data && <PageHeader title={t('question')} parent={parentLink} />}
      <QueryState query={query}>
        {(question) => <Editor key={question.id} question={question} />}
      </QueryState>
    </>
  );
}
