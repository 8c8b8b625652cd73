import { useTranslation } from 'react-i18next';
import { NewQuestionEditor } from '../../components/questionEditor/NewQuestionEditor';
import { EmptyState, QueryState } from '../../components/ui';
import { createContent, createGroupContent } from '../../domain/question';
import { usePassageGroup } from '../../hooks/useQuestions';
import { useUrlFilters } from '../../hooks/useUrlFilters';

/** The URL may name the new question's subject and chapter, or the passage group that it joins. */
export function NewQuestionScreen() {
  const { values } = useUrlFilters(['subject', 'chapterId', 'passageId', 'options']);
  const { subject, chapterId, passageId, options } = values;
  if (passageId)
    return <NewGroupQuestion passageId={passageId} sharesOptions={options === 'shared'} />;
  return (
    <NewQuestionEditor
      initial={{ subject, content: createContent({ chapterId }), inPracticeBank: true }}
    />
  );
}

function NewGroupQuestion({ passageId, sharesOptions }) {
  const { t } = useTranslation('questions');
  const group = usePassageGroup(passageId);

  function renderEditor(members) {
    const last = members.at(-1);
    const content = createGroupContent(last.content, { sharesOptions });
    return <NewQuestionEditor initial={{ ...last, content }} />;
  }

  return (
    <QueryState
      query={group}
      isEmpty={(members) => members.length === 0}
      empty={<EmptyState title={t('errors:not_found')} />}
    >
      {renderEditor}
    </QueryState>
  );
}
