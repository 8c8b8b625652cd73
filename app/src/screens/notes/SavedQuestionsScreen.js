import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuestionList } from '../../components/notes/QuestionList';
import { QuestionListState } from '../../components/notes/QuestionListState';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  EmptyState,
  ErrorState,
  Header,
  PullToRefresh,
  Screen,
  SegmentedControl,
  SkeletonList,
} from '../../components/ui';
import { useQuestionNotes } from '../../hooks/useQuestionNotes';
import { useRefresh } from '../../hooks/useRefresh';
import { spacing } from '../../styles';

const sections = {
  favourites: { icon: 'star-outline', includes: (note) => note.isFavourite },
  notes: { icon: 'note-edit-outline', includes: (note) => note.text !== '' },
};

export function SavedQuestionsScreen({ navigation }) {
  const { t } = useTranslation('notes');
  const notes = useQuestionNotes();
  const refresh = useRefresh();
  const [section, setSection] = useState('favourites');
  const items = notes.data?.filter(sections[section].includes);
  const refreshControl = <PullToRefresh onRefresh={refresh} />;

  return (
    <Screen header={<Header title={t('title')} />} scrollable={false}>
      <View style={styles.controls}>
        <OfflineBanner />
        <SegmentedControl
          label={t('notebook:sections')}
          options={Object.keys(sections).map((value) => ({ value, label: t(`${value}.title`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {items?.length > 0 ? (
        <QuestionList
          key={section}
          title={t('questionCount', { count: items.length })}
          items={items}
          refreshControl={refreshControl}
        />
      ) : (
        <QuestionListState refreshControl={refreshControl}>
          {notes.isLoading && <SkeletonList />}
          {notes.isError && <ErrorState error={notes.error} onRetry={refresh} />}
          {items && (
            <EmptyState
              icon={sections[section].icon}
              title={t(`${section}.emptyTitle`)}
              message={t(`${section}.emptyMessage`)}
              action={{ label: t('notebook:practise'), onPress: () => navigation.goBack() }}
            />
          )}
        </QuestionListState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
