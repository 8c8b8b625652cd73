import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { allChapters, ChapterFilter } from '../../components/notebook/ChapterFilter';
import { ExportButton } from '../../components/notebook/ExportButton';
import { NotebookList } from '../../components/notebook/NotebookList';
import { NotebookSummary } from '../../components/notebook/NotebookSummary';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  ConfirmDialog,
  EmptyState,
  ErrorState,
  Header,
  Screen,
  SegmentedControl,
  showErrorToast,
  showUndoToast,
  SkeletonList,
  Text,
} from '../../components/ui';
import { practiceSize } from '../../domain/questionSelection';
import { sortByDueTime } from '../../domain/reviewSchedule';
import { useNotebook } from '../../hooks/useNotebook';
import { useNotebookActions } from '../../hooks/useNotebookActions';
import { useRefresh } from '../../hooks/useRefresh';
import { useStartPractice } from '../../hooks/useStartPractice';
import { spacing } from '../../styles';

export function NotebookScreen({ navigation }) {
  const { t } = useTranslation('notebook');
  const notebook = useNotebook();
  const { deleteItem, setMastered } = useNotebookActions();
  const startPractice = useStartPractice();
  const refresh = useRefresh();
  const [section, setSection] = useState('toReview');
  const [itemToDelete, setItemToDelete] = useState(null);
  const [chosenChapter, setChosenChapter] = useState(allChapters);

  function redoItems(items) {
    startPractice({ questionIds: items.map((item) => item.questionId), isRedo: true });
  }

  function toggleMastered({ questionId, mastered }) {
    const undoToggle = () => setMastered(questionId, mastered).catch(showErrorToast);
    setMastered(questionId, !mastered).then(
      () => showUndoToast(t(mastered ? 'unmarked' : 'marked'), undoToggle),
      showErrorToast,
    );
  }

  async function confirmDeletion() {
    if (!itemToDelete) return;
    await deleteItem(itemToDelete.questionId).catch(showErrorToast);
    setItemToDelete(null);
  }

  const practiseAction = {
    label: t('practise'),
    onPress: () => navigation.popTo('Tabs', { screen: 'QuestionBank' }),
  };

  if (!notebook.data?.length) {
    return (
      <Screen header={<Header title={t('title')} />} onRefresh={refresh}>
        <OfflineBanner />
        {notebook.isLoading && <SkeletonList />}
        {notebook.isError && (
          <ErrorState title={t('loadFailed')} error={notebook.error} onRetry={refresh} />
        )}
        {notebook.data && (
          <EmptyState
            icon="notebook-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={practiseAction}
          />
        )}
      </Screen>
    );
  }

  const showsMastered = section === 'mastered';
  const sectionItems = notebook.data.filter((item) => item.mastered === showsMastered);
  // The filter lapses when its chapter has no item left in this section.
  const chapter = sectionItems.some((item) => item.chapter === chosenChapter)
    ? chosenChapter
    : allChapters;
  const filteredItems = sortByDueTime(
    notebook.data.filter((item) => chapter === allChapters || item.chapter === chapter),
  );
  const toReviewItems = filteredItems.filter((item) => !item.mastered);
  const masteredItems = filteredItems.filter((item) => item.mastered);
  const shownItems = showsMastered ? masteredItems : toReviewItems;
  const header = <Header title={t('title')} trailing={<ExportButton items={shownItems} />} />;
  return (
    <Screen header={header} scrollable={false}>
      <NotebookList
        items={shownItems}
        header={
          <View style={styles.listHeader}>
            <OfflineBanner />
            <NotebookSummary
              toReviewCount={toReviewItems.length}
              masteredCount={masteredItems.length}
              onReview={() => redoItems(toReviewItems.slice(0, practiceSize))}
            />
            <SegmentedControl
              label={t('sections')}
              options={['toReview', 'mastered'].map((value) => ({ value, label: t(value) }))}
              value={section}
              onChange={setSection}
            />
            {sectionItems.length > 0 && (
              <View>
                <ChapterFilter items={sectionItems} value={chapter} onChange={setChosenChapter} />
                {!showsMastered && (
                  <Text variant="caption" color="textMuted">
                    {t('dueRule')}
                  </Text>
                )}
              </View>
            )}
          </View>
        }
        emptyState={
          <EmptyState
            icon={showsMastered ? 'trophy-outline' : 'check-all'}
            tone="success"
            title={t(`emptySection.${section}.title`)}
            message={t(`emptySection.${section}.message`)}
            action={showsMastered ? undefined : practiseAction}
            style={styles.emptySection}
          />
        }
        onRedo={redoItems}
        onToggleMastered={toggleMastered}
        onDelete={setItemToDelete}
      />
      <ConfirmDialog
        destructive
        visible={itemToDelete !== null}
        title={t('deleteDialog.title')}
        message={t('deleteDialog.message')}
        confirmLabel={t('deleteDialog.confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setItemToDelete(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingBottom: spacing.xs },
  emptySection: { paddingTop: 2 * spacing.xl },
});
